import sortBy from 'lodash/sortBy';
import {ChecklistRow} from '../../components';
import type {LaunchReadiness} from '../../domain/readiness/evaluateLaunchReadiness';
import {
  CHECK_RESULTS,
  type CheckKind,
  type CheckResult,
} from '../../domain/readiness/finding';
import type {Tone} from '../../theme';

const CHECK_LABELS: Record<CheckKind, string> = {
  continuity: 'Continuity',
  arming: 'Armed',
  battery: 'Batteries',
  gps: 'GPS fix',
  link: 'Radio link',
  pad: 'On the pad',
};

const RESULT_STYLES: Record<CheckResult, {tone: Tone; statusLabel: string}> = {
  pass: {tone: 'good', statusLabel: 'Go'},
  warning: {tone: 'caution', statusLabel: 'Check'},
  unconfirmed: {tone: 'unknown', statusLabel: 'Unknown'},
  fail: {tone: 'danger', statusLabel: 'No go'},
};

/** The worst result comes first, so that a failure needs no scrolling. */
export const CheckList = ({readiness}: {readiness: LaunchReadiness}) => (
  <>
    {sortBy(readiness.checks, ({result}) => CHECK_RESULTS.indexOf(result)).map(
      ({kind, result, reasons}) => (
        <ChecklistRow
          key={kind}
          {...RESULT_STYLES[result]}
          label={CHECK_LABELS[kind]}
          detail={reasons.map(reason => `${reason}.`).join('\n')}
        />
      ),
    )}
    {readiness.missingKinds.map(label => (
      <ChecklistRow
        key={label}
        tone="info"
        label={label}
        detail="None is ticked below."
      />
    ))}
  </>
);
