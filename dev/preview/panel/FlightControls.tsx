import {useState} from 'react';
import type {PreviewSession} from '../PreviewSession';
import {ButtonList, Select} from './inputs';

const SPEEDS = [1, 2, 5, 10, 0];
const RADIO_LOSS_HEIGHT_M = 150;

export const FlightControls = ({session}: {session: PreviewSession}) => {
  const [logMessage, setLogMessage] = useState('');
  const {simulation} = session.harness;

  const launchWithRadioLoss = () => {
    simulation.devices
      .filter(({identity}) => identity.kind === 'tracker')
      .forEach(tracker =>
        Object.assign(tracker, {radioLossHeightM: RADIO_LOSS_HEIGHT_M}),
      );
    simulation.launchRocket({bluetoothRangeM: 60});
  };

  const playLog = async (file: File | undefined) => {
    if (file) {
      setLogMessage(await session.playLog(file));
    }
  };

  return (
    <section>
      <h2>Flight</h2>
      <ButtonList
        actions={{
          Launch: () => simulation.launchRocket(),
          'Launch, lose the link at 150 m': launchWithRadioLoss,
          'Launch an unstable rocket': () =>
            simulation.launchRocket({isUnstable: true}),
        }}
      />
      <div className="controls">
        <Select
          label="Time ×"
          options={SPEEDS}
          onSelect={speed => Object.assign(session, {speed})}
        />
        <label>
          Replay a tracker log
          <input
            type="file"
            accept=".csv"
            onChange={event => void playLog(event.target.files?.[0])}
          />
        </label>
      </div>
      {logMessage && <p role="status">{logMessage}</p>}
    </section>
  );
};
