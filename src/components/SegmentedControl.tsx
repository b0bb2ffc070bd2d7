import {View} from 'react-native';
import {createThemedStyles, FONTS, MIN_TOUCH_SIZE, SPACING} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly {value: Value; label: string; disabled?: boolean}[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export const SegmentedControl = <Value,>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) => {
  const styles = useStyles();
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
            style={[styles.segment, isSelected && styles.selected]}>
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
    paddingHorizontal: SPACING.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  selected: {backgroundColor: colors.selected},
  label: {fontFamily: FONTS.medium, fontSize: 14},
}));
