import type {AppHarness} from '../harness/AppHarness';
import type {SimulatedGroundStation} from '../simulator/devices/SimulatedGroundStation';
import type {Scenario} from './Scenario';

const createClockScenario = (
  name: string,
  description: string,
  prepare: (harness: AppHarness, station: SimulatedGroundStation) => void,
): Scenario => ({
  name,
  description,
  setUp: async harness => {
    const station = harness.simulation.addGroundStation();
    prepare(harness, station);
    await harness.connectDevice(station);
    await harness.advanceTime(3000);
    return {name: 'Tracker', params: {deviceId: station.deviceId}};
  },
});

export const clockSyncScenarios: Scenario[] = [
  createClockScenario(
    'clock-synced',
    'The phone agrees with GPS time, and sets the ground station’s clock',
    ({phone}) => {
      phone.clock.clockSource = 'unknown';
    },
  ),
  createClockScenario(
    'clock-wrong',
    'The phone’s clock was set by hand, 7 minutes fast',
    ({phone}) => {
      phone.clock.clockSource = 'manual';
      phone.clock.wallClockErrorMs = 7 * 60_000;
    },
  ),
  createClockScenario(
    'clock-unchecked',
    'There is no GPS time to check the phone’s clock against',
    ({phone}, station) => {
      phone.clock.clockSource = 'unknown';
      station.hasGpsTime = false;
      station.fixAgeMs = null;
    },
  ),
  createClockScenario(
    'clock-refused',
    'The ground station refuses the time',
    (_harness, station) => {
      station.faults.nackStatuses.setClock = 'busy';
    },
  ),
];
