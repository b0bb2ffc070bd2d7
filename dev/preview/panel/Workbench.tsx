import {useEffect, useReducer, useState} from 'react';
import {DEFAULT_SCENARIO_NAME, SCENARIOS} from '../../scenarios/allScenarios';
import {DeviceControls} from './DeviceControls';
import {FlightControls} from './FlightControls';
import {PhoneControls} from './PhoneControls';
import {SpokenText} from './SpokenText';
import './workbench.css';

const REFRESH_INTERVAL_MS = 250;

const openScenario = (name: string): void => {
  window.location.search = new URLSearchParams({scenario: name}).toString();
};

/** The app in a phone frame, beside a panel that controls the simulation around it. */
export const Workbench = () => {
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  const session = frame?.contentWindow?.previewSession;
  const scenarioName =
    new URLSearchParams(window.location.search).get('scenario') ??
    DEFAULT_SCENARIO_NAME;

  // The simulation is mutable state outside React, so the panel polls it.
  useEffect(() => {
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <main className="workbench">
      <div className="phone">
        <iframe
          ref={setFrame}
          title="Downrange"
          src={`/${window.location.search}`}
        />
      </div>
      <aside className="panel" onChange={refresh} onClick={refresh}>
        <section>
          <h1>Downrange preview</h1>
          <label>
            Scenario
            <select
              value={scenarioName}
              onChange={event => openScenario(event.target.value)}>
              {SCENARIOS.map(({name}) => (
                <option key={name}>{name}</option>
              ))}
            </select>
          </label>
          <p>
            {SCENARIOS.find(({name}) => name === scenarioName)?.description}
          </p>
        </section>
        {session && (
          <>
            <FlightControls session={session} />
            <SpokenText phone={session.harness.phone} />
            <PhoneControls session={session} />
            {session.harness.simulation.devices.map(device => (
              <DeviceControls key={device.deviceId} device={device} />
            ))}
          </>
        )}
      </aside>
    </main>
  );
};
