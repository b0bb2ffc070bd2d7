import sum from 'lodash/sum';
import {useWindowDimensions, View} from 'react-native';
import {
  createThemedStyles,
  estimateTextWidth,
  FONTS,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';
import {
  getBalancedColumnCount,
  getColumnBasis,
  useCardContentWidth,
} from './useColumnWidth';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly {value: Value; label: string; disabled?: boolean}[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

const FONT_SIZE = 14;
const SEGMENT_PADDING = SPACING.xs;

/** Segments take their label's width in a single row, and equal widths in several rows. */
const useSegmentBasis = (labels: string[]) => {
  const availableWidth = useCardContentWidth();
  const fontSize =
    FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const widths = labels.map(label =>
    Math.max(
      MIN_TOUCH_SIZE,
      estimateTextWidth(label, fontSize) + 2 * SEGMENT_PADDING,
    ),
  );
  return sum(widths) <= availableWidth
    ? 'auto'
    : getColumnBasis(
        getBalancedColumnCount(
          labels.length,
          availableWidth,
          Math.max(...widths),
        ),
      );
};

export const SegmentedControl = <Value,>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) => {
  const styles = useStyles();
  const flexBasis = useSegmentBasis(options.map(option => option.label));
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled || option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              {flexBasis},
              isSelected && styles.selected,
            ]}>
            <AppText
              color={isSelected ? 'onSelected' : 'text'}
              align="center"
              style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.tile,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SEGMENT_PADDING,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  selected: {backgroundColor: colors.selected},
  label: {fontFamily: FONTS.medium, fontSize: FONT_SIZE},
}));
