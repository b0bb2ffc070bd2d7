import {useRef} from 'react';
import {type TextInputProps, View} from 'react-native';
import {TextInput} from 'react-native-paper';
import {createThemedStyles, FONTS, RADIUS, SPACING} from '../theme';
import {AppText} from './AppText';
import {useSetFocusedField} from './FormScrollView';
import {Icon} from './Icon';
import {useChangeAnnouncement} from './useChangeAnnouncement';

interface TextFieldProps extends Omit<
  TextInputProps,
  | 'style'
  | 'onFocus'
  | 'onBlur'
  | 'selectionColor'
  | 'cursorColor'
  | 'placeholderTextColor'
> {
  label: string;
  unit?: string;
  error?: string | null;
  /** Shown below the field while it has no error. */
  hint?: string;
  disabled?: boolean;
}

const FieldError = ({message}: {message: string}) => {
  const styles = useStyles();
  useChangeAnnouncement(message, {announceOnMount: true});
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText variant="caption" color="danger" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
};

export const TextField = ({
  label,
  unit,
  error,
  hint,
  ...inputProps
}: TextFieldProps) => {
  const styles = useStyles();
  const fieldRef = useRef<View>(null);
  const isFocused = useRef(false);
  const setFocusedField = useSetFocusedField();
  const handleFocusChange = (hasFocus: boolean) => {
    isFocused.current = hasFocus;
    setFocusedField(hasFocus ? fieldRef.current : null);
  };

  return (
    <View
      ref={fieldRef}
      style={styles.field}
      onLayout={() => isFocused.current && handleFocusChange(true)}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.inputBox}>
        <TextInput
          mode="outlined"
          accessibilityLabel={label}
          accessibilityHint={unit}
          maxFontSizeMultiplier={1.5}
          // Gives the iOS number pads a Done key.
          returnKeyType="done"
          error={Boolean(error)}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          outlineStyle={styles.outline}
          style={styles.input}
          contentStyle={[styles.inputText, !!unit && styles.inputTextWithUnit]}
          {...inputProps}
        />
        {unit ? (
          <AppText
            aria-hidden
            color="textSecondary"
            maxFontSizeMultiplier={1.5}
            style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  field: {gap: SPACING.xs},
  inputBox: {justifyContent: 'center'},
  outline: {borderRadius: RADIUS.tile},
  input: {backgroundColor: colors.tile},
  inputText: {fontFamily: FONTS.medium},
  inputTextWithUnit: {paddingRight: 52},
  unit: {position: 'absolute', right: SPACING.lg, pointerEvents: 'none'},
  error: {flexDirection: 'row', gap: SPACING.xs},
  errorText: {flex: 1},
}));
