import type {TrackerState} from '../tracking/trackerState';
import type {EnteredTarget} from './enteredTarget';
import type {SightTarget} from './sightLine';
import {getTrackerReadout} from './trackerReadout';

export type PointerTargetKind = 'rocket' | 'prediction' | 'pad' | 'entered';

export const TARGET_LABELS: Record<PointerTargetKind, string> = {
  rocket: 'Rocket',
  prediction: 'Predicted landing',
  pad: 'Pad',
  entered: 'Coordinates',
};

export interface PointerTarget {
  kind: PointerTargetKind;
  position: SightTarget;
  /** Set on a prediction, the tracker's own or an entered one. */
  searchRadiusM: number | null;
  /** The age of the fix behind this target once that is old; null for a fixed position. */
  staleAgeMs: number | null;
  /** True for a prediction once the rocket's last fix is an old one in the air. */
  isRecommended: boolean;
}

const createTarget = (
  kind: PointerTargetKind,
  position: SightTarget | null | undefined,
  details?: Partial<PointerTarget>,
): PointerTarget[] =>
  position
    ? [
        {
          kind,
          position,
          searchRadiusM: null,
          staleAgeMs: null,
          isRecommended: false,
          ...details,
        },
      ]
    : [];

/** The rocket, its predicted landing and its pad, as far as they are known. */
export const getTrackerTargets = (
  tracker: TrackerState,
  nowMs: number,
): PointerTarget[] => {
  const {position, staleAgeMs, isLostInAir} = getTrackerReadout(tracker, nowMs);
  const {prediction, flight} = tracker.track;
  return [
    ...createTarget('rocket', position, {staleAgeMs}),
    ...createTarget('prediction', prediction, {
      staleAgeMs,
      searchRadiusM: prediction?.radiusM,
      isRecommended: isLostInAir,
    }),
    ...createTarget('pad', flight?.pad),
  ];
};

export const getPointerTargets = (
  tracker: TrackerState | null,
  enteredTarget: EnteredTarget | null,
  nowMs: number,
): PointerTarget[] => [
  ...(tracker ? getTrackerTargets(tracker, nowMs) : []),
  ...createTarget('entered', enteredTarget, {
    searchRadiusM: enteredTarget?.searchRadiusM ?? null,
  }),
];

/** The user's choice while it exists; otherwise the best place to walk to. */
export const chooseTarget = (
  targets: readonly PointerTarget[],
  chosenKind?: PointerTargetKind,
): PointerTarget | null =>
  targets.find(({kind}) => kind === chosenKind) ??
  targets.find(({isRecommended}) => isRecommended) ??
  targets[0] ??
  null;
