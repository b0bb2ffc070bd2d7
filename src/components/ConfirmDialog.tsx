import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {AppText} from './AppText';
import {DialogFrame} from './DialogFrame';
import {IconAvatar, type IconName} from './Icon';
import {ButtonRow, PillButton} from './PillButton';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  children?: ReactNode;
  /** Without it, the dialog has only the cancel button. */
  confirmLabel?: string;
  onConfirm?: () => void;
  cancelLabel?: string;
  onCancel: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
}

export const ConfirmDialog = ({
  isVisible,
  title,
  message,
  icon,
  children,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  onCancel,
  isDestructive = false,
  isConfirmDisabled,
  isBusy,
}: ConfirmDialogProps) =>
  isVisible ? (
    <DialogFrame
      title={title}
      onDismiss={onCancel}
      guardsFooter={isDestructive}
      footer={
        <ButtonRow>
          <PillButton
            label={cancelLabel}
            variant="outline"
            onPress={onCancel}
          />
          {confirmLabel !== undefined && onConfirm && (
            <PillButton
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              disabled={isConfirmDisabled}
              isBusy={isBusy}
              onPress={onConfirm}
            />
          )}
        </ButtonRow>
      }>
      <View style={styles.titleRow}>
        {icon && (
          <IconAvatar
            icon={icon}
            tone={isDestructive ? 'danger' : 'info'}
            size={40}
          />
        )}
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {message !== undefined && (
        <AppText color="textSecondary">{message}</AppText>
      )}
      {children}
    </DialogFrame>
  ) : null;

const styles = StyleSheet.create({
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  title: {flex: 1},
});
