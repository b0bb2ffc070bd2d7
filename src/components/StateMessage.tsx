import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SPACING, type Tone, useTheme} from '../theme';
import {AppText} from './AppText';
import {IconAvatar, type IconName, TONE_ICONS} from './Icon';
import {type ButtonAction, PillButton} from './PillButton';
import {useChangeAnnouncement} from './useChangeAnnouncement';

interface StateMessageProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Shows a spinner instead of the icon. */
  isLoading?: boolean;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  children?: ReactNode;
}

const SYMBOL_SIZE = 72;

/** An empty, loading, failed or finished state: what happened and the next step. */
export const StateMessage = ({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  isLoading = false,
  action,
  secondaryAction,
  children,
}: StateMessageProps) => {
  const {colors} = useTheme();
  useChangeAnnouncement(title);
  return (
    <View style={styles.container}>
      <View style={styles.symbol}>
        {isLoading ? (
          <ActivityIndicator size="large" color={colors.action} aria-hidden />
        ) : (
          <IconAvatar icon={icon} tone={tone} size={SYMBOL_SIZE} />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children}
      {action && <PillButton {...action} />}
      {secondaryAction && <PillButton {...secondaryAction} variant="outline" />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: SPACING.md, paddingVertical: SPACING.sm},
  symbol: {height: SYMBOL_SIZE, alignItems: 'center', justifyContent: 'center'},
  text: {gap: SPACING.xs, padding: SPACING.xs},
});
