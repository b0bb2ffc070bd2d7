import type {IconName} from '../../../components';
import type {Verdict} from '../../../domain/readiness/evaluateLaunchReadiness';
import type {Tone} from '../../../theme';

export const VERDICT_STYLES: Record<Verdict, {tone: Tone; icon: IconName}> = {
  go: {tone: 'good', icon: 'check-circle'},
  noGo: {tone: 'caution', icon: 'hand-back-right'},
  unconfirmed: {tone: 'unknown', icon: 'help-circle'},
};
