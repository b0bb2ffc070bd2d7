import clamp from 'lodash/clamp';
import {View} from 'react-native';
import {createThemedStyles, RADIUS, type Tone, useTheme} from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
}

export const ProgressBar = ({
  progress,
  label,
  tone = 'info',
}: ProgressBarProps) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const percent = Math.floor(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors.status[tone].ring},
        ]}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
  },
  fill: {height: '100%', borderRadius: RADIUS.pill},
}));
