import range from 'lodash/range';
import {suggestChannel} from './suggestChannel';

const suggest = ({
  activeChannels = [],
  scannedChannelCount = 56,
  takenChannels = [],
  serial = 0,
}) =>
  suggestChannel({
    plan: 'original',
    serial,
    takenChannels,
    scan: {
      plans: [
        {
          plan: 'original',
          scannedChannelCount,
          activities: activeChannels.map(channel => ({channel})),
        },
      ],
    },
  })?.channel;

test('keeps a channel of distance from active ones', () => {
  expect(suggest({activeChannels: [1, 4]})).toBe(6);
});

test('takes the only free channel even between active ones', () => {
  expect(
    suggest({activeChannels: range(1, 57).filter(channel => channel !== 30)}),
  ).toBe(30);
});

test('suggests nothing when every channel is active', () => {
  expect(suggest({activeChannels: range(1, 57)})).toBeUndefined();
});

test('avoids the user’s own channels that the scan did not hear', () => {
  expect(suggest({takenChannels: [{plan: 'original', channel: 1}]})).toBe(3);
});

test('ignores taken channels of other plans', () => {
  expect(suggest({takenChannels: [{plan: 'planB', channel: 1}]})).toBe(1);
});

test('prefers a scanned channel', () => {
  expect(suggest({scannedChannelCount: 8, serial: 40})).toBe(1);
});

test('gives different devices different channels', () => {
  expect(suggest({serial: 2210})).not.toBe(suggest({serial: 2211}));
});
