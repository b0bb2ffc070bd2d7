import {
  isSameChannel,
  type RadioChannel,
} from '../../../src/domain/radio/channelPlans';
import type {TrackerOptions} from '../../../src/domain/radio/trackerOptions';
import {
  SEQUENCE_RANGE,
  type TrackerPacket,
} from '../../../src/domain/tracking/trackerPacket';
import type {AckStatus} from '../../../src/protocol/messages';
import {encodeTrackerRecording} from '../flight/encodeFlightRecordings';
import type {Rocket} from '../flight/Rocket';
import {LAUNCH_PAD, type Position} from '../launchSite';
import type {Signal, Transmitter} from '../radio/RadioMedium';
import {getDelayToNextPeriodMs, TimerGroup} from '../TimerGroup';
import type {PhoneMessageOfType} from './SimulatedDevice';
import {
  type RadioDeviceOptions,
  type RadioEnvironment,
  SimulatedRadioDevice,
} from './SimulatedRadioDevice';
import {TrackerGps} from './TrackerGps';

export interface SimulatedTrackerOptions extends RadioDeviceOptions {
  transmitIntervalMs?: number;
  radioLossHeightM?: number | null;
  options?: Partial<TrackerOptions>;
}

export interface ScriptedPacket {
  /** From the start of the script, in ascending order. */
  timeMs: number;
  /** Omitted fields come from the tracker's own state. */
  packet: Partial<TrackerPacket>;
  signal?: Signal;
}

export class SimulatedTracker
  extends SimulatedRadioDevice
  implements Transmitter
{
  readonly transmitIntervalMs: number;
  options: TrackerOptions;
  /** On the way down, ground stations stop hearing it below this height. */
  radioLossHeightM: number | null;
  /** Hides it from ground stations, but not from a relaying tracker. */
  isBehindTerrain = false;
  /** Replaces fields of every packet. */
  packetOverrides: Partial<TrackerPacket> = {};

  private readonly gps: TrackerGps;
  private readonly transmitTimers = new TimerGroup();
  private readonly scriptTimers = new TimerGroup();
  private packetSource: 'gps' | 'script' | 'none' = 'gps';
  private isTransmitScheduled = false;

  constructor(options: SimulatedTrackerOptions, environment: RadioEnvironment) {
    super(
      'tracker',
      {name: 'Nose cone', serial: 2210, batteryV: 3.92, ...options},
      environment,
    );
    this.transmitIntervalMs = options.transmitIntervalMs ?? 1000;
    this.radioLossHeightM = options.radioLossHeightM ?? null;
    this.options = {
      isRelayEnabled: false,
      isSimulatingFlight: false,
      isRecordingEnabled: false,
      ...options.options,
    };
    this.gps = new TrackerGps(options.position ?? LAUNCH_PAD, this.random);
    this.gps.setSimulatingFlight(this.options.isSimulatingFlight);
    this.gps.landings.subscribe(({rocket, isSimulated}) =>
      this.recordFlight(rocket, isSimulated),
    );
    this.radio.transmitters.push(this);
    this.radio.changes.subscribe(() => this.handleRadioChange());
    this.connected.subscribe(() => this.scheduleTransmission());
    this.powerChanges.subscribe(() => this.handlePowerChange());
    this.scheduleTransmission();
  }

  get position(): Position {
    return this.gps.position;
  }

  get isTransmitting(): boolean {
    return (
      this.isRadioOn &&
      this.packetSource !== 'none' &&
      !this.isWaitingForOpenChannel
    );
  }

  get isAboveHorizon(): boolean {
    const heightM = this.gps.descentHeightM ?? Infinity;
    return !this.isBehindTerrain && heightM >= (this.radioLossHeightM ?? 0);
  }

  get isRelaying(): boolean {
    return this.options.isRelayEnabled;
  }

  setPosition(position: Position): void {
    this.gps.setPosition(position);
  }

  boardRocket(rocket: Rocket): void {
    this.gps.boardRocket(rocket);
  }

  /** Stops radio and Bluetooth packets, and any script. The Bluetooth connection stays up. */
  stopPackets(): void {
    this.setPacketSource('none');
  }

  resumePackets(): void {
    this.setPacketSource('gps');
  }

  /** Sends these packets instead of its own, and nothing after the last until `resumePackets`. */
  playScript(script: readonly ScriptedPacket[]): void {
    const startMs = Date.now();
    const scheduleEntry = (index: number) => {
      const entry = script[index];
      if (entry !== undefined) {
        this.scriptTimers.startTimeout(
          () => {
            this.transmitPacket(entry.packet, entry.signal);
            scheduleEntry(index + 1);
          },
          Math.max(0, startMs + entry.timeMs - Date.now()),
        );
      }
    };
    this.setPacketSource('script');
    scheduleEntry(0);
  }

  /** Sends one packet now: by radio, and directly when the phone is connected. */
  transmitPacket(fields: Partial<TrackerPacket> = {}, signal?: Signal): void {
    if (!this.isRadioOn) {
      return;
    }
    const packet: TrackerPacket = {
      ...this.gps.readFix(),
      trackerSerial: this.serial,
      sequence:
        Math.floor(this.uptimeMs / this.transmitIntervalMs + 0.5) %
        SEQUENCE_RANGE,
      transmitIntervalMs: this.transmitIntervalMs,
      batteryV: this.batteryV ?? 0,
      isRelayed: false,
      ...this.packetOverrides,
      ...fields,
      radio: null,
    };
    this.sendMessage({type: 'trackerPacket', packet});
    if (!this.isWaitingForOpenChannel) {
      this.radio.broadcastPacket(this, packet, signal);
    }
  }

  override tuneChannel(channel: RadioChannel): void {
    if (!isSameChannel(channel, this.channel)) {
      this.isWaitingForOpenChannel = this.identity.generation === 'new';
      super.tuneChannel(channel);
    }
  }

  protected override readSection(
    command: PhoneMessageOfType<'readConfig'>,
  ): void {
    const {sequence, section} = command;
    if (section === 'trackerOptions' && this.identity.generation !== 'new') {
      this.sendSection(sequence, {section, value: this.options});
    } else {
      super.readSection(command);
    }
  }

  protected override writeSection(
    command: PhoneMessageOfType<'writeConfig'>,
  ): AckStatus {
    if (
      command.section !== 'trackerOptions' ||
      this.identity.generation === 'new'
    ) {
      return super.writeSection(command);
    }
    this.options = command.value;
    this.gps.setSimulatingFlight(this.options.isSimulatingFlight);
    return 'ok';
  }

  private recordFlight(rocket: Rocket, isSimulated: boolean): void {
    if (this.options.isRecordingEnabled && this.isPoweredOn) {
      this.transfers.storeRecording({
        startedAt: rocket.liftoffAtMs,
        bytes: encodeTrackerRecording(rocket, this, this.random, isSimulated),
      });
    }
  }

  private setPacketSource(source: typeof this.packetSource): void {
    this.packetSource = source;
    this.scriptTimers.clearTimers();
    this.radio.changes.emit();
  }

  /** A simulated flight ends at power-off. A new tracker listens before it transmits. */
  private handlePowerChange(): void {
    this.options = {...this.options, isSimulatingFlight: false};
    this.gps.setSimulatingFlight(false);
    this.isWaitingForOpenChannel = this.identity.generation === 'new';
    this.transmitTimers.clearTimers();
    this.isTransmitScheduled = false;
    this.radio.changes.emit();
  }

  private handleRadioChange(): void {
    this.isWaitingForOpenChannel &&=
      this.radio.getTransmittersOn(this.channel).length > 0;
    this.scheduleTransmission();
  }

  /** Packets are produced only while a phone can receive them; the sequence number follows the uptime. */
  private scheduleTransmission(): void {
    const hasListener =
      this.isConnected || this.radio.getReceiversOn(this.channel).length > 0;
    if (
      this.isTransmitScheduled ||
      !hasListener ||
      !this.isRadioOn ||
      this.packetSource !== 'gps'
    ) {
      return;
    }
    this.isTransmitScheduled = true;
    this.transmitTimers.startTimeout(
      () => {
        this.isTransmitScheduled = false;
        if (this.packetSource === 'gps') {
          this.transmitPacket();
        }
        this.scheduleTransmission();
      },
      getDelayToNextPeriodMs(this.poweredOnAtMs, this.transmitIntervalMs),
    );
  }
}
