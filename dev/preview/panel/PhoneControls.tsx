import {
  getBearingDeg,
  getDestination,
  getDistanceM,
} from '../../../src/domain/geo';
import {selectFollowedTracker} from '../../../src/core/tracking/tracking.selectors';
import type {AppHarness} from '../../harness/AppHarness';
import {LAUNCH_SITE} from '../../simulator/launchSite';
import type {PreviewSession} from '../PreviewSession';
import {ButtonList, ToggleList, type ToggleProps} from './inputs';

const WALKING_SPEED_MPS = 1.4;
const FAULTY_LINK_PROBABILITY = 0.05;

const walkTowardRocket = (harness: AppHarness, fraction: number): void => {
  const start = harness.phone.position.value ?? LAUNCH_SITE;
  const fix = selectFollowedTracker(harness.getState())?.track.lastFix;
  if (fix) {
    const courseDeg = getBearingDeg(start, fix);
    harness.phone.setPosition({
      ...getDestination(start, getDistanceM(start, fix) * fraction, courseDeg),
      courseDeg,
      speedMps: WALKING_SPEED_MPS,
    });
  }
};

const createToggles = (harness: AppHarness): ToggleProps[] => {
  const {phone, simulation} = harness;
  const createPermissionToggle = (
    label: string,
    name: 'bluetooth' | 'location',
  ): ToggleProps => ({
    label,
    isOn: phone.permissions.statuses[name] === 'denied',
    setIsOn: isOn => {
      // Like a visit to the system settings.
      phone.isForeground.setValue(false);
      phone.permissions.statuses[name] = isOn ? 'denied' : 'granted';
      phone.isForeground.setValue(true);
    },
  });
  return [
    {
      label: 'Bluetooth off',
      isOn: harness.getState().connections.bluetooth === 'off',
      setIsOn: isOn => simulation.setAdapterState(isOn ? 'off' : 'on'),
    },
    createPermissionToggle('Bluetooth denied', 'bluetooth'),
    createPermissionToggle('Location denied', 'location'),
    {
      label: 'No GPS fix',
      isOn: phone.position.value === null,
      setIsOn: isOn =>
        isOn ? phone.position.setValue(null) : phone.setPosition(LAUNCH_SITE),
    },
    {
      label: 'No compass',
      isOn: phone.magneticHeadingDeg.value === null,
      setIsOn: isOn => phone.magneticHeadingDeg.setValue(isOn ? null : 0),
    },
    {
      label: 'Screen locked',
      isOn: !phone.isForeground.value,
      setIsOn: isOn => phone.isForeground.setValue(!isOn),
    },
    {
      label: 'Storage full',
      isOn: phone.storage.isFull,
      setIsOn: isOn => Object.assign(phone.storage, {isFull: isOn}),
    },
    {
      label: 'Lossy Bluetooth',
      isOn: simulation.devices.some(({link}) => link.dropProbability > 0),
      setIsOn: isOn =>
        simulation.setLinkOptions({
          dropProbability: isOn ? FAULTY_LINK_PROBABILITY : 0,
        }),
    },
  ];
};

export const PhoneControls = ({session}: {session: PreviewSession}) => {
  const {harness} = session;
  const {magneticHeadingDeg} = harness.phone;
  return (
    <section>
      <h2>Phone</h2>
      <label>
        Magnetic heading
        <input
          type="range"
          max={359}
          value={magneticHeadingDeg.value ?? 0}
          onChange={event =>
            magneticHeadingDeg.setValue(event.target.valueAsNumber)
          }
        />
        {Math.round(magneticHeadingDeg.value ?? 0)}°
      </label>
      <ButtonList
        actions={{
          'Stand at the flight line': () =>
            harness.phone.setPosition(LAUNCH_SITE),
          'Walk halfway to the rocket': () => walkTowardRocket(harness, 0.5),
          'Kill and reopen the app': () => session.restartApp(),
        }}
      />
      <ToggleList toggles={createToggles(harness)} />
    </section>
  );
};
