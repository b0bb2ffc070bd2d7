import type {PhoneMessage} from '../../../src/protocol/messages';
import type {TransferPort} from '../devices/TransferPort';
import {type FirmwareMessage, FirmwareReceiver} from './FirmwareReceiver';
import {
  FlightStorage,
  type NewRecording,
  type StoredRecording,
} from './FlightStorage';

type FlightMessage = Extract<
  PhoneMessage,
  {type: 'listFlights' | 'requestChunks'}
>;

/** A simulated device's side of flight downloads and firmware updates. */
export class DeviceTransfers {
  readonly flights: FlightStorage;
  readonly firmware: FirmwareReceiver;

  constructor(private readonly port: TransferPort) {
    this.flights = new FlightStorage(port);
    this.firmware = new FirmwareReceiver(port);
  }

  storeRecording(recording: NewRecording): StoredRecording {
    return this.flights.storeRecording(recording);
  }

  handleMessage(message: FlightMessage | FirmwareMessage): void {
    if (message.type !== 'listFlights' && message.type !== 'requestChunks') {
      this.firmware.handleMessage(message);
    } else if (this.port.identity.isInRecoveryMode) {
      this.port.sendAck(message, 'recoveryMode');
    } else if (message.type === 'listFlights') {
      this.flights.listFlights(message);
    } else {
      this.flights.queueRange(message);
    }
  }
}
