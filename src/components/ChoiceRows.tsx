import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {MIN_TOUCH_SIZE, SPACING, useTheme} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface Choice {
  label: string;
  description?: string;
  disabled?: boolean;
}

interface ToggleProps extends Choice {
  value: boolean;
  onChange: (value: boolean) => void;
}

interface ChoiceRowProps extends ToggleProps {
  role: 'switch' | 'checkbox' | 'radio';
  left?: ReactNode;
  right?: ReactNode;
}

const ChoiceRow = (props: ChoiceRowProps) => (
  <Touchable
    role={props.role}
    aria-label={props.label}
    accessibilityHint={props.description}
    aria-checked={props.value}
    disabled={props.disabled}
    onPress={() => props.onChange(!props.value)}
    style={styles.row}>
    {props.left}
    <View style={styles.text}>
      <AppText variant="bodyStrong">{props.label}</AppText>
      {props.description !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {props.description}
        </AppText>
      )}
    </View>
    {props.right}
  </Touchable>
);

export const SwitchRow = (props: ToggleProps) => {
  const {colors} = useTheme();
  return (
    <ChoiceRow
      {...props}
      role="switch"
      right={
        <View aria-hidden style={styles.indicator}>
          <Switch value={props.value} color={colors.action} />
        </View>
      }
    />
  );
};

export const CheckboxRow = (props: ToggleProps) => (
  <ChoiceRow
    {...props}
    role="checkbox"
    left={
      <Icon
        name={props.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={props.value ? 'action' : 'outline'}
      />
    }
  />
);

interface RadioGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly (Choice & {value: Value})[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export const RadioGroup = <Value,>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <ChoiceRow
          key={String(option.value)}
          {...option}
          role="radio"
          value={isSelected}
          onChange={() => onChange(option.value)}
          left={
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              size={26}
              color={isSelected ? 'action' : 'outline'}
            />
          }
        />
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  group: {gap: SPACING.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: {flex: 1},
  indicator: {pointerEvents: 'none'},
});
