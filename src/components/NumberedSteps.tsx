import {View} from 'react-native';
import {createThemedStyles, RADIUS, SPACING} from '../theme';
import {AppText} from './AppText';
import {IconAvatar} from './Icon';

interface NumberedStepsProps {
  steps: readonly string[];
  /** Earlier steps are ticked and this one is highlighted. */
  currentIndex?: number;
}

const BADGE_SIZE = 30;

export const NumberedSteps = ({
  steps,
  currentIndex = -1,
}: NumberedStepsProps) => {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {steps.map((step, index) => {
        const isDone = index < currentIndex;
        const isCurrent = index === currentIndex;
        return (
          <View
            key={step}
            accessible
            aria-label={`Step ${index + 1}${isDone ? ', done' : ''}: ${step}`}
            style={styles.row}>
            {isDone ? (
              <IconAvatar icon="check-bold" tone="good" size={BADGE_SIZE} />
            ) : (
              <View style={[styles.badge, isCurrent && styles.currentBadge]}>
                <AppText
                  variant="label"
                  color={isCurrent ? 'onAction' : 'text'}
                  allowFontScaling={false}>
                  {index + 1}
                </AppText>
              </View>
            )}
            <AppText
              variant={isCurrent ? 'bodyStrong' : 'body'}
              color={isDone ? 'textSecondary' : 'text'}
              style={styles.text}>
              {step}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  list: {gap: SPACING.md},
  row: {flexDirection: 'row', gap: SPACING.md},
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tile,
  },
  currentBadge: {backgroundColor: colors.action},
  text: {flex: 1, paddingTop: SPACING.xs},
}));
