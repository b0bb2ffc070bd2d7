import {useWindowDimensions, View} from 'react-native';
import {
  AppText,
  type ButtonAction,
  Icon,
  type IconName,
  PillButton,
} from '../../components';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  RADIUS,
  SPACING,
  type Tone,
} from '../../theme';

interface Props {
  tone: Tone;
  icon?: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

/** A connection notice whose height is bounded, so that it never covers the center of the screen. */
export const ConnectionFooter = ({
  tone,
  icon = 'bluetooth-off',
  title,
  message,
  action,
}: Props) => {
  const styles = useStyles();
  const isTextEnlarged = useWindowDimensions().fontScale > 1;
  if (action && isTextEnlarged) {
    return <PillButton {...action} />;
  }
  return (
    <View style={styles.row}>
      {!action && <Icon name={icon} color={tone} />}
      <View accessible style={styles.text}>
        <AppText
          variant="label"
          numberOfLines={action ? 2 : 1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {title}
        </AppText>
        {message !== undefined && !isTextEnlarged && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <View style={styles.action}>
          <PillButton {...action} />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  text: {flex: 1, paddingVertical: SPACING.xs},
  action: {minWidth: '40%', maxWidth: '65%'},
}));
