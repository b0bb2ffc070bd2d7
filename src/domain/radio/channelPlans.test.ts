import {parseChannel} from './channelPlans';

test.each([
  ['original', '1', 1],
  ['planB', ' 56 ', 56],
  ['hop240', '240', 240],
])('plan %s accepts "%s"', (plan, text, channel) => {
  expect(parseChannel(plan, text)).toEqual({plan, channel});
});

test.each(['', '0', '57', '-3', '1.5', '1e1', 'ten'])(
  'the original plan rejects "%s"',
  text => {
    expect(parseChannel('original', text)).toBeNull();
  },
);
