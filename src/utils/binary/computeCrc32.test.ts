import {encodeUtf8} from '../utf8';
import {computeCrc32} from './computeCrc32';

test('returns the CRC-32 check value', () => {
  expect(computeCrc32(encodeUtf8('123456789'))).toBe(0xcbf43926);
});

test('continues from an earlier result', () => {
  const previousCrc = computeCrc32(encodeUtf8('1234'));

  expect(computeCrc32(encodeUtf8('56789'), previousCrc)).toBe(0xcbf43926);
});
