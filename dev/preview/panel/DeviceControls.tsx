import type {SimulatedDevice} from '../../simulator/devices/SimulatedDevice';
import type {SimulatedFlightComputer} from '../../simulator/devices/SimulatedFlightComputer';
import type {SimulatedTracker} from '../../simulator/devices/SimulatedTracker';
import {getPositionFromSite} from '../../simulator/launchSite';
import {ButtonList, Select, ToggleList} from './inputs';

const ORIENTATIONS = ['+z', '-z', '+x', '-x', '+y', '-y'] as const;

const FlightComputerControls = ({
  computer,
}: {
  computer: SimulatedFlightComputer;
}) => (
  <>
    <div className="controls">
      <Select
        label="Axis up"
        options={ORIENTATIONS}
        onSelect={axis => computer.accelerometer.setOrientation(axis)}
      />
      <Select
        label="Arming fault"
        options={['none', 'silent', 'oldState'] as const}
        onSelect={fault =>
          Object.assign(computer, {
            armingFault: fault === 'none' ? null : fault,
          })
        }
      />
    </div>
    <ToggleList
      toggles={computer.channels.map(({index, continuity}) => ({
        label: `Continuity ${index}`,
        isOn: continuity,
        setIsOn: isOn => computer.setChannelState(index, {continuity: isOn}),
      }))}
    />
    <ButtonList
      actions={{
        'Echo different settings': () =>
          Object.assign(computer, {
            alterWrittenDeployment: (
              config: typeof computer.deploymentConfig,
            ) => ({...config, abortTiltDeg: 80}),
          }),
      }}
    />
  </>
);

const TrackerControls = ({tracker}: {tracker: SimulatedTracker}) => (
  <ButtonList
    actions={{
      'Stop packets': () => tracker.stopPackets(),
      'Resume packets': () => tracker.resumePackets(),
      'Fix 1 km north': () => tracker.setPosition(getPositionFromSite(1000, 0)),
    }}
  />
);

/** `instanceof` cannot tell the kinds apart, because the devices come from the phone frame's modules. */
export const DeviceControls = ({device}: {device: SimulatedDevice}) => (
  <section>
    <h2>
      {device.name} #{device.serial}
    </h2>
    <ButtonList
      actions={{
        'Drop link': () => device.dropConnection(),
        'Out of range': () => device.setInRange(false),
        'In range': () => device.setInRange(true),
        'Power off': () => device.powerOff(),
        'Power on': () => device.powerOn(),
        'Report serial 0 once': () =>
          Object.assign(device.faults, {serialZeroReadCount: 1}),
      }}
    />
    {device.identity.kind === 'flightComputer' && (
      <FlightComputerControls computer={device as SimulatedFlightComputer} />
    )}
    {device.identity.kind === 'tracker' && (
      <TrackerControls tracker={device as SimulatedTracker} />
    )}
  </section>
);
