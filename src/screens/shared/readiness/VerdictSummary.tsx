import {StyleSheet} from 'react-native';
import {AppText, Touchable} from '../../../components';
import type {LaunchReadiness} from '../../../domain/readiness/evaluateLaunchReadiness';
import {joinSentences} from '../../../domain/voice/phrases';
import {useAppSelector} from '../../../hooks/storeHooks';
import {MIN_TOUCH_SIZE} from '../../../theme';
import {VERDICT_STYLES} from './readinessStyles';

interface Props {
  readiness: LaunchReadiness;
  /** Replaces the first problem. */
  notice?: string;
  onPress: () => void;
}

/** The most important reason for the verdict. It is also the tap zone's control for a screen reader. */
export const VerdictSummary = ({
  readiness: {verdict, problems, missingKinds},
  notice,
  onPress,
}: Props) => {
  const isVoiceOn = useAppSelector(state => state.settings.voiceOn);
  const hasWarning = verdict === 'go' && problems.length > 0;
  const text =
    notice ??
    joinSentences(
      problems.length > 0
        ? problems.slice(0, 1)
        : ['Ready to launch', ...missingKinds.map(kind => `${kind} checked`)],
    );
  return (
    <Touchable
      aria-label={`Go for launch checks. ${text}`}
      onPress={onPress}
      style={styles.summary}>
      <AppText
        variant="label"
        align="center"
        color={notice || hasWarning ? 'caution' : VERDICT_STYLES[verdict].tone}>
        {text}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {isVoiceOn ? 'Tap to hear all checks' : 'Tap to see all checks'}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -6,
  },
});
