import fc from 'fast-check';
import uniqueId from 'lodash/uniqueId';
import {groupFlightsByLaunch} from './groupFlightsByLaunch';

type GroupedFlight = Parameters<typeof groupFlightsByLaunch>[0][number];

const createFlight = (
  startMin: number | null,
  changes: Partial<GroupedFlight> = {},
): GroupedFlight => ({
  id: uniqueId('flight'),
  startedAt: startMin === null ? null : startMin * 60_000,
  launchGroupId: null,
  isLaunchGroupManual: false,
  ...changes,
});

const regroup = (flights: GroupedFlight[]): GroupedFlight[] => {
  const groupIds = groupFlightsByLaunch(flights, () => uniqueId('group'));
  return flights.map(flight => ({
    ...flight,
    launchGroupId: groupIds.get(flight.id) ?? null,
  }));
};

const getGroupIds = (flights: GroupedFlight[]) =>
  regroup(flights).map(flight => flight.launchGroupId);

describe('groupFlightsByLaunch', () => {
  it('puts starts at 0, 4 and 8 min in one group, in any order of arrival', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray([0, 4, 8], {minLength: 3}), startsMin => {
        const flights = startsMin.reduce<GroupedFlight[]>(
          (stored, startMin) => regroup([...stored, createFlight(startMin)]),
          [],
        );
        expect(new Set(flights.map(flight => flight.launchGroupId)).size).toBe(
          1,
        );
      }),
      {seed: 1},
    );
  });

  it('separates starts more than 5 min apart', () => {
    const [first, second, third] = getGroupIds(
      [0, 5, 10.1].map(start => createFlight(start)),
    );
    expect([second === first, third === first]).toEqual([true, false]);
  });

  it('puts a flight with an unset clock in no group', () => {
    expect(getGroupIds([createFlight(null), createFlight(null)])).toEqual([
      null,
      null,
    ]);
  });

  it('keeps the id of a group that a flight joins', () => {
    expect(
      getGroupIds([createFlight(0), createFlight(1, {launchGroupId: 'a'})]),
    ).toEqual(['a', 'a']);
  });

  it('keeps a moved flight out of the group of its start time', () => {
    const moved = createFlight(1, {
      launchGroupId: 'b',
      isLaunchGroupManual: true,
    });
    expect(getGroupIds([createFlight(0, {launchGroupId: 'a'}), moved])).toEqual(
      ['a', 'b'],
    );
  });

  it('takes a moved flight along when its group merges', () => {
    const flights = [
      createFlight(0, {launchGroupId: 'a'}),
      createFlight(8, {launchGroupId: 'b'}),
      createFlight(null, {launchGroupId: 'b', isLaunchGroupManual: true}),
      createFlight(4),
    ];
    expect(getGroupIds(flights)).toEqual(['a', 'a', 'a', 'a']);
  });

  it('keeps a launch together when the flight between its starts is gone', () => {
    const flights = [0, 8].map(start =>
      createFlight(start, {launchGroupId: 'a'}),
    );
    expect(getGroupIds(flights)).toEqual(['a', 'a']);
  });
});
