import type {AppHarness} from '../../dev/harness/AppHarness';
import type {SimulatedDevice} from '../../dev/simulator/devices/SimulatedDevice';
import type {SimulatedFlightComputer} from '../../dev/simulator/devices/SimulatedFlightComputer';
import type {SimulatedGroundStation} from '../../dev/simulator/devices/SimulatedGroundStation';
import type {SimulatedTracker} from '../../dev/simulator/devices/SimulatedTracker';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {generateFlight} from '../../dev/simulator/flight/generateFlight';
import {SeededRandom} from '../../dev/simulator/SeededRandom';
import type {RadioChannel} from '../../src/domain/radio/channelPlans';
import {AppDriver} from './AppDriver';
import {chooseItem} from './chooseItem';
import type {FaultPlan} from './createFaultPlan';
import {FaultInjector} from './FaultInjector';
import {StorageLedger} from './StorageLedger';

export const OWN_CHANNEL: RadioChannel = {plan: 'original', channel: 30};
export const OTHER_FLYER_CHANNEL: RadioChannel = {plan: 'original', channel: 7};
const OTHER_FLYER_SERIAL = 5001;
const OUTDATED_BUILD = 50;
const EARLIER_FLIGHT_AGE_MS = 3_600_000;

/** One run's devices, faults and records. */
export class LaunchDay {
  /** Makes the user's choices. */
  readonly random: SeededRandom;
  readonly computer: SimulatedFlightComputer;
  readonly tracker: SimulatedTracker;
  readonly station: SimulatedGroundStation;
  readonly deviceToUpdate: SimulatedDevice;
  readonly injector: FaultInjector;
  readonly ledger: StorageLedger;
  readonly driver: AppDriver;

  constructor(
    readonly harness: AppHarness,
    plan: FaultPlan,
  ) {
    const {simulation} = harness;
    simulation.setLinkOptions({mtu: plan.mtu});
    this.random = new SeededRandom(plan.seed).createChild();
    this.tracker = simulation.addTracker({
      generation: 'original',
      firmwareBuild: OUTDATED_BUILD,
      options: {isRecordingEnabled: true},
    });
    this.station = simulation.addGroundStation({firmwareBuild: OUTDATED_BUILD});
    this.computer = simulation.addFlightComputer();
    this.computer.storeFlight(
      generateFlight({...SHORT_FLIGHT_OPTIONS, seed: plan.seed}),
      Date.now() - EARLIER_FLIGHT_AGE_MS,
    );
    simulation.addOtherFlyerTracker({
      serial: OTHER_FLYER_SERIAL,
      channel: OTHER_FLYER_CHANNEL,
    });
    this.deviceToUpdate = chooseItem(this.random, simulation.devices);
    this.injector = new FaultInjector(harness, plan);
    this.ledger = new StorageLedger(harness, this.tracker.serial);
    this.driver = new AppDriver(harness, () => this.launchApp());
  }

  async launchApp(): Promise<void> {
    const {harness, injector, ledger} = this;
    await harness.launchApp(process => injector.prepareProcess(process));
    if (harness.isAppRunning) {
      ledger.assertLastFixRestored();
      harness.process.killed.subscribe(() => ledger.recordFlights());
    }
  }
}
