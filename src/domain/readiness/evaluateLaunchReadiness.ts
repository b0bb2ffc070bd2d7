import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type {BatteryType} from '../devices/device';
import {
  checkFlightComputer,
  type FlightComputerFacts,
} from './checkFlightComputer';
import {checkTracker, type TrackerFacts} from './checkTracker';
import {
  describeSimultaneousCharges,
  findSimultaneousCharges,
} from './findSimultaneousCharges';
import {
  CHECK_KINDS,
  CHECK_RESULTS,
  checkBattery,
  type CheckKind,
  type CheckResult,
  type Finding,
} from './finding';

export interface GroundStationFacts {
  name: string;
  batteryType: BatteryType | null;
  batteryV: number | null;
}

export interface RocketFacts {
  flightComputers: FlightComputerFacts[];
  trackers: TrackerFacts[];
  /** The connected ones. */
  groundStations: GroundStationFacts[];
}

export type Verdict = 'go' | 'noGo' | 'unconfirmed';

export const VERDICT_LABELS: Record<Verdict, string> = {
  go: 'Go',
  noGo: 'No go',
  unconfirmed: 'Unconfirmed',
};

/** One kind of check across all devices, with its worst result. */
export interface Check {
  kind: CheckKind;
  result: CheckResult;
  reasons: string[];
}

export interface LaunchReadiness {
  verdict: Verdict;
  /** The kinds that apply to this rocket's devices. */
  checks: Check[];
  /** The reasons of everything that did not pass, worst first. */
  problems: string[];
  /** The reasons of everything that passed, in the order of `checks`. */
  passes: string[];
  /** Names each kind of device that the rocket lacks, such as "No tracker". */
  missingKinds: string[];
}

const checkGroundStation = ({
  name,
  batteryV,
  batteryType,
}: GroundStationFacts): Finding[] => {
  const finding =
    batteryV === null ? null : checkBattery(name, batteryV, batteryType);
  return finding?.result === 'fail' ? [{...finding, result: 'warning'}] : [];
};

const checkChargeTiming = (computers: FlightComputerFacts[]): Finding[] =>
  findSimultaneousCharges(
    computers.flatMap(({name, config}) => (config ? [{name, config}] : [])),
  ).map(charges => ({
    kind: 'arming',
    result: 'warning',
    reason: describeSimultaneousCharges(charges),
  }));

const collectFindings = (
  {flightComputers, trackers, groundStations}: RocketFacts,
  nowMs: number,
): Finding[] => {
  if (flightComputers.length + trackers.length === 0) {
    return [
      {
        kind: 'pad',
        result: 'unconfirmed',
        reason: 'No device is ticked as being in this rocket',
      },
    ];
  }
  return [
    ...flightComputers.flatMap(computer =>
      checkFlightComputer(computer, flightComputers.length > 1),
    ),
    ...checkChargeTiming(flightComputers),
    ...trackers.flatMap(tracker =>
      checkTracker(tracker, groundStations.length > 0, nowMs),
    ),
    ...groundStations.flatMap(checkGroundStation),
  ];
};

const getReasons = (findings: Finding[]): string[] =>
  uniq(findings.map(({reason}) => reason));

const VERDICTS_BY_WORST_RESULT: Record<CheckResult, Verdict> = {
  fail: 'noGo',
  unconfirmed: 'unconfirmed',
  warning: 'go',
  pass: 'go',
};

export const evaluateLaunchReadiness = (
  rocket: RocketFacts,
  nowMs: number,
): LaunchReadiness => {
  const findings = sortBy(collectFindings(rocket, nowMs), [
    ({result}) => CHECK_RESULTS.indexOf(result),
    ({kind}) => CHECK_KINDS.indexOf(kind),
  ]);
  const checks = CHECK_KINDS.flatMap((kind): Check[] => {
    const findingsOfKind = findings.filter(finding => finding.kind === kind);
    const [worst] = findingsOfKind;
    return worst
      ? [{kind, result: worst.result, reasons: getReasons(findingsOfKind)}]
      : [];
  });
  return {
    verdict: VERDICTS_BY_WORST_RESULT[findings[0]?.result ?? 'unconfirmed'],
    checks,
    problems: getReasons(findings.filter(({result}) => result !== 'pass')),
    passes: getReasons(findings.filter(({result}) => result === 'pass')),
    missingKinds: [
      ...(rocket.flightComputers.length === 0 ? ['No flight computer'] : []),
      ...(rocket.trackers.length === 0 ? ['No tracker'] : []),
    ],
  };
};
