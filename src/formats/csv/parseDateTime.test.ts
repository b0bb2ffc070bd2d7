import {parseDateMs, parseDateTimeMs, parseTimeOfDayMs} from './parseDateTime';

describe('parseDateMs', () => {
  it.each([
    '2026-03-30',
    '2026/3/30',
    '20260330',
    '30.03.2026',
    '3/30/2026',
    '30/03/26',
    'Mar 30 2026',
    'March 30, 2026',
    '30-Mar-26',
    '2026-03-30 00:00:00',
    '46111',
  ])('reads %s', text => {
    expect(parseDateMs(text)).toBe(Date.UTC(2026, 2, 30));
  });

  it('refuses a date whose day and month could be swapped', () => {
    expect(() => parseDateMs('6/11/2026')).toThrow(
      'the day or the month first',
    );
  });

  it.each(['', 'soon', '2026-02-30', '0001-01-01'])('refuses "%s"', text => {
    expect(() => parseDateMs(text)).toThrow('is not a date');
  });
});

describe('parseTimeOfDayMs', () => {
  it.each([
    ['13:05:09.250', 47_109_250],
    ['13:05:09,25', 47_109_250],
    ['1:05:09 PM', 47_109_000],
    ['12:00:01 am', 1000],
  ])('reads %s', (text, expectedMs) => {
    expect(parseTimeOfDayMs(text)).toBe(expectedMs);
  });

  it.each(['55:34.2', '13:05', '24:00:00'])('refuses %s', text => {
    expect(() => parseTimeOfDayMs(text)).toThrow('hours, minutes and seconds');
  });
});

describe('parseDateTimeMs', () => {
  it.each([
    'Mar 30 2026 13:47:10.400 UTC',
    '2026-03-30T13:47:10.4Z',
    '2026-03-30 08:47:10.400-05:00',
    '3/30/2026 1:47:10.400 PM',
  ])('reads %s', text => {
    expect(parseDateTimeMs(text, parseDateMs)).toBe(
      Date.UTC(2026, 2, 30, 13, 47, 10, 400),
    );
  });
});
