import {RingGauge, useChangeAnnouncement} from '../../../components';
import {
  type LaunchReadiness,
  VERDICT_LABELS,
} from '../../../domain/readiness/evaluateLaunchReadiness';
import {VERDICT_STYLES} from './readinessStyles';

export const VerdictGauge = ({
  readiness: {verdict, checks},
}: {
  readiness: LaunchReadiness;
}) => {
  const readyCount = checks.filter(
    ({result}) => result === 'pass' || result === 'warning',
  ).length;
  const label = VERDICT_LABELS[verdict];
  useChangeAnnouncement(label);
  return (
    <RingGauge
      {...VERDICT_STYLES[verdict]}
      progress={readyCount / checks.length}
      value={verdict === 'unconfirmed' ? label : label.toUpperCase()}
      caption={`${readyCount} of ${checks.length} ready`}
    />
  );
};
