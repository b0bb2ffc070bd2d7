import times from 'lodash/times';
import {SeededRandom} from '../../dev/simulator/SeededRandom';
import {chooseItem} from './chooseItem';

type LinkProbability =
  'dropProbability' | 'duplicateProbability' | 'corruptProbability';

export type Fault =
  | {
      type: 'badLink';
      option: LinkProbability;
      probability: number;
      durationMs: number;
    }
  | {type: 'disconnect'; deviceIndex: number; durationMs: number}
  | {type: 'bluetoothOff' | 'fullDisk'; durationMs: number}
  | {type: 'clockJump'; offsetMs: number}
  | {
      type: 'kill';
      /** Storage operations that finish before the kill; null kills at once. */
      operationCount: number | null;
      /** The same count for each following start-up that is killed too. */
      startUpOperationCounts: number[];
    };

export type ScheduledFault = Fault & {stepName: string; delayMs: number};

export interface FaultPlan {
  seed: number;
  mtu: number;
  storageLatencyMs: number;
  faults: ScheduledFault[];
}

/** The approximate extent of a step without faults, within which its faults are placed. */
export interface StepExtent {
  name: string;
  durationMs: number;
  storageOperationCount: number;
}

const DEVICE_COUNT = 3;
const MAX_START_UP_OPERATION_COUNT = 40;
const MAX_FAULT_COUNT_PER_STEP = 3;
const FAULT_DURATIONS_MS = [50, 500, 3000, 10_000, 30_000];
const CLOCK_JUMPS_MS = [2000, 90_000, 3_600_000, 2 * 86_400_000];

const createFault = (random: SeededRandom, step: StepExtent): Fault => {
  const durationMs = chooseItem(random, FAULT_DURATIONS_MS);
  const kill: Fault = {
    type: 'kill',
    operationCount: random.getIndex(step.storageOperationCount),
    startUpOperationCounts: times(random.getIndex(3), () =>
      random.getIndex(MAX_START_UP_OPERATION_COUNT),
    ),
  };
  const createLinkFault = (option: LinkProbability): Fault => ({
    type: 'badLink',
    option,
    probability: chooseItem(random, [0.02, 0.2, 0.6, 1]),
    durationMs,
  });
  return chooseItem<Fault>(random, [
    createLinkFault('dropProbability'),
    createLinkFault('duplicateProbability'),
    createLinkFault('corruptProbability'),
    {
      type: 'disconnect',
      deviceIndex: random.getIndex(DEVICE_COUNT),
      durationMs,
    },
    {type: 'bluetoothOff', durationMs},
    {type: 'fullDisk', durationMs},
    {type: 'fullDisk', durationMs},
    {
      type: 'clockJump',
      offsetMs:
        chooseItem(random, [-1, 1]) * chooseItem(random, CLOCK_JUMPS_MS),
    },
    kill,
    kill,
    {...kill, operationCount: null},
  ]);
};

export const createFaultPlan = (
  seed: number,
  steps: StepExtent[],
): FaultPlan => {
  const random = new SeededRandom(seed);
  return {
    seed,
    mtu: random.getBoolean(0.2) ? 23 : 185,
    storageLatencyMs: chooseItem(random, [0, 2, 20]),
    faults: steps.flatMap(step =>
      times(random.getIndex(MAX_FAULT_COUNT_PER_STEP + 1), () => ({
        stepName: step.name,
        delayMs: random.getBoolean(0.3) ? 0 : random.getIndex(step.durationMs),
        ...createFault(random, step),
      })),
    ),
  };
};
