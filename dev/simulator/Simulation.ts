import type {BluetoothAdapterState} from '../../src/platform/DeviceLink';
import type {SimulatedDevice} from './devices/SimulatedDevice';
import {
  type FlightComputerOptions,
  SimulatedFlightComputer,
} from './devices/SimulatedFlightComputer';
import {
  type GroundStationOptions,
  SimulatedGroundStation,
} from './devices/SimulatedGroundStation';
import type {RadioEnvironment} from './devices/SimulatedRadioDevice';
import {
  SimulatedTracker,
  type SimulatedTrackerOptions,
} from './devices/SimulatedTracker';
import {
  DEFAULT_FLIGHT_OPTIONS,
  type FlightOptions,
} from './flight/FlightOptions';
import {createBackupController, Rocket} from './flight/Rocket';
import {LAUNCH_PAD} from './launchSite';
import {DEFAULT_LINK_OPTIONS, type LinkOptions} from './link/LinkOptions';
import {SimulatedDeviceLink} from './link/SimulatedDeviceLink';
import {RadioMedium} from './radio/RadioMedium';
import {SeededRandom} from './SeededRandom';

export interface SimulationOptions {
  seed?: number;
  link?: Partial<LinkOptions>;
}

interface LaunchOptions extends Partial<FlightOptions> {
  /** The devices in the rocket. Defaults to all of the user's flight computers and trackers. */
  devices?: SimulatedDevice[];
  /** Whether an independent altimeter deploys too. Defaults to true unless a flight computer aboard is armed. */
  hasBackupDeployment?: boolean;
  /** The devices aboard leave Bluetooth range above this height, and stay out of it. */
  bluetoothRangeM?: number;
}

/** A launch site with simulated devices, behind the `DeviceLink` that the app uses. */
export class Simulation {
  /** The user's devices. Other flyers' trackers are not listed. */
  readonly devices: SimulatedDevice[] = [];
  readonly deviceLink = new SimulatedDeviceLink(this.devices);

  private readonly otherFlyerTrackers: SimulatedTracker[] = [];
  private readonly rockets: Rocket[] = [];
  private readonly radio = new RadioMedium();
  private readonly random: SeededRandom;
  private readonly link: LinkOptions;

  constructor({seed = 1, link}: SimulationOptions = {}) {
    this.random = new SeededRandom(seed);
    this.link = {...DEFAULT_LINK_OPTIONS, ...link};
  }

  addFlightComputer(
    options: FlightComputerOptions = {},
  ): SimulatedFlightComputer {
    return this.addDevice(
      new SimulatedFlightComputer(options, this.createEnvironment()),
    );
  }

  addTracker(options: SimulatedTrackerOptions = {}): SimulatedTracker {
    return this.addDevice(
      new SimulatedTracker(options, this.createEnvironment()),
    );
  }

  addGroundStation(options: GroundStationOptions = {}): SimulatedGroundStation {
    return this.addDevice(
      new SimulatedGroundStation(options, this.createEnvironment()),
    );
  }

  /** Adds a tracker that is on the air, and out of Bluetooth range. */
  addOtherFlyerTracker(
    options: SimulatedTrackerOptions & {serial: number},
  ): SimulatedTracker {
    const tracker = new SimulatedTracker(options, this.createEnvironment());
    this.otherFlyerTrackers.push(tracker);
    return tracker;
  }

  /** Lifts off now, from the position of the first tracker aboard. */
  launchRocket({
    devices = this.devices,
    hasBackupDeployment = !devices.some(({isArmed}) => isArmed),
    bluetoothRangeM = Infinity,
    ...flightOptions
  }: LaunchOptions = {}): Rocket {
    const trackers = devices.filter(
      device => device instanceof SimulatedTracker,
    );
    const computers = devices.filter(
      device => device instanceof SimulatedFlightComputer,
    );
    const controllers = new Map(
      computers.map(computer => [
        computer,
        computer.createDeploymentController(),
      ]),
    );
    const rocket = new Rocket(
      trackers[0]?.position ?? LAUNCH_PAD,
      {...DEFAULT_FLIGHT_OPTIONS, ...flightOptions},
      [
        ...controllers.values(),
        ...(hasBackupDeployment ? [createBackupController()] : []),
      ],
    );
    trackers.forEach(tracker => tracker.boardRocket(rocket));
    controllers.forEach((controller, computer) =>
      computer.boardRocket(rocket, controller),
    );
    rocket.stateChanges.subscribe(({heightM}) => {
      if (heightM > bluetoothRangeM) {
        [...trackers, ...computers].forEach(device => device.setInRange(false));
      }
    });
    this.rockets.push(rocket);
    return rocket;
  }

  setAdapterState(state: BluetoothAdapterState): void {
    this.deviceLink.setAdapterState(state);
  }

  /** Changes the link of every device, present and future. `device.link` changes one. */
  setLinkOptions(changes: Partial<LinkOptions>): void {
    [this.link, ...this.devices.map(({link}) => link)].forEach(link =>
      Object.assign(link, changes),
    );
  }

  /** Clears every timer. */
  stop(): void {
    this.deviceLink.releaseResources();
    this.rockets.forEach(rocket => rocket.stop());
    for (const device of [...this.devices, ...this.otherFlyerTrackers]) {
      if (device instanceof SimulatedTracker) {
        device.stopPackets();
      }
      device.powerOff();
    }
  }

  private addDevice<Device extends SimulatedDevice>(device: Device): Device {
    this.devices.push(device);
    return device;
  }

  private createEnvironment(): RadioEnvironment {
    return {
      link: {...this.link},
      random: this.random.createChild(),
      radio: this.radio,
    };
  }
}
