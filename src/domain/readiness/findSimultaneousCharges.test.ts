import {findSimultaneousCharges} from './findSimultaneousCharges';

const APOGEE = {trigger: 'apogee', delayS: 0};
const DESCENT = {trigger: 'descentAltitude', thresholdM: 200, delayS: 0};

const createComputer = (name, ...channels) => ({
  name,
  config: {
    channels: channels.map((channel, index) => ({
      ...channel,
      index: index + 1,
    })),
  },
});

test.each([
  ['two apogee charges', APOGEE, APOGEE, 1],
  [
    'an apogee charge and a timer from apogee',
    APOGEE,
    {trigger: 'timeAfterEvent', event: 'apogee', delayS: 0.2},
    1,
  ],
  ['descent charges 5 m apart', DESCENT, {...DESCENT, thresholdM: 195}, 1],
  ['apogee charges 1 s apart', APOGEE, {...APOGEE, delayS: 1}, 0],
  ['descent charges 50 m apart', DESCENT, {...DESCENT, thresholdM: 150}, 0],
  ['two channels that are off', {trigger: 'off'}, {trigger: 'off'}, 0],
])(
  'pairs for %s',
  (_name, primaryChannel, backupChannel, expectedPairCount) => {
    const computers = [
      createComputer('Primary', primaryChannel),
      createComputer('Backup', backupChannel),
    ];

    expect(findSimultaneousCharges(computers)).toHaveLength(expectedPairCount);
  },
);
