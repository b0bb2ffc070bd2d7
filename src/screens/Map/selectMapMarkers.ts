import truncate from 'lodash/truncate';
import unionBy from 'lodash/unionBy';
import type {MapMarker} from '../../components/map/MapViewProps';
import {selectDisplayTimeMs} from '../../core/clock.selectors';
import {selectConnectedDevices} from '../../core/devices/devices.selectors';
import {
  selectCurrentStationFix,
  selectPhonePosition,
} from '../../core/recovery/origin.selectors';
import type {RootState} from '../../core/rootReducer';
import {
  selectTrackerName,
  selectUnrecoveredTrackers,
} from '../../core/tracking/tracking.selectors';
import {formatAge, formatDuration} from '../../domain/format';
import type {GeoPoint} from '../../domain/geo';
import type {EnteredTarget} from '../../domain/recovery/enteredTarget';
import {getTrackerReadout} from '../../domain/recovery/trackerReadout';
import type {TrackerState} from '../../domain/tracking/trackerState';

const TARGET_MARKER_ID = 'target';

const shortenName = (name: string): string =>
  truncate(name, {length: 16, omission: '…'});

const getTrackerMarkerId = (serial: number): string => `tracker-${serial}`;

const createMarker = (
  position: GeoPoint | null | undefined,
  marker: Omit<MapMarker, 'position' | 'isStale'> & {isStale?: boolean},
): MapMarker[] =>
  position
    ? [
        {
          isStale: false,
          ...marker,
          position: {lat: position.lat, lon: position.lon},
        },
      ]
    : [];

const createTargetMarker = (target: EnteredTarget | null): MapMarker[] => {
  const radiusM = target?.searchRadiusM;
  return createMarker(
    target,
    radiusM === undefined
      ? {id: TARGET_MARKER_ID, kind: 'target', label: 'Target'}
      : {
          id: TARGET_MARKER_ID,
          kind: 'prediction',
          label: 'Shared prediction',
          radiusM,
        },
  );
};

const selectTrackerMarkers = (
  state: RootState,
  tracker: TrackerState,
): MapMarker[] => {
  const {serial, track} = tracker;
  const name = shortenName(selectTrackerName(state, serial));
  const {staleAgeMs, timeToLandingMs} = getTrackerReadout(
    tracker,
    selectDisplayTimeMs(state),
  );
  const isStale = staleAgeMs !== null;
  return [
    ...createMarker(track.lastFix, {
      id: getTrackerMarkerId(serial),
      kind: 'tracker',
      label: isStale ? `${name} · ${formatAge(staleAgeMs)}` : name,
      isStale,
    }),
    ...createMarker(track.prediction, {
      id: `prediction-${serial}`,
      kind: 'prediction',
      label:
        timeToLandingMs === null
          ? 'Predicted landing'
          : `Lands in ${formatDuration(timeToLandingMs)}`,
      isStale,
      radiusM: track.prediction?.radiusM,
    }),
  ];
};

/** The displayed tracker and each of the user's unrecovered ones, by serial. */
export const selectMappedTrackers = (
  state: RootState,
  displayed: TrackerState | null,
): TrackerState[] =>
  unionBy(
    displayed ? [displayed] : [],
    selectUnrecoveredTrackers(state),
    'serial',
  ).sort((a, b) => a.serial - b.serial);

/** Returns a new array; compare it with `isEqual`. */
export const selectMapMarkers = (
  state: RootState,
  displayed: TrackerState | null,
): MapMarker[] => [
  ...selectMappedTrackers(state, displayed).flatMap(tracker =>
    selectTrackerMarkers(state, tracker),
  ),
  ...createMarker(displayed?.track.flight?.pad, {
    id: 'pad',
    kind: 'pad',
    label: 'Pad',
  }),
  ...createTargetMarker(state.recovery.enteredTarget),
  ...createMarker(selectPhonePosition(state), {
    id: 'phone',
    kind: 'phone',
    label: 'You',
  }),
  ...selectConnectedDevices(state).flatMap(({id, name}) =>
    createMarker(selectCurrentStationFix(state, id), {
      id,
      kind: 'groundStation',
      label: shortenName(name),
    }),
  ),
];

/** The displayed tracker's marker, else the entered target's. */
export const findDestinationMarker = (
  markers: MapMarker[],
  displayed: TrackerState | null,
): MapMarker | undefined =>
  markers.find(
    ({id}) => displayed && id === getTrackerMarkerId(displayed.serial),
  ) ?? markers.find(({id}) => id === TARGET_MARKER_ID);
