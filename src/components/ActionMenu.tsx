import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {AppText} from './AppText';
import {ConfirmDialog} from './ConfirmDialog';
import {IconAvatar, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

export interface ActionMenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  /** The accessible name of the button. */
  label: string;
  /** The heading of the open menu. Defaults to `label`. */
  title?: string;
  items: readonly ActionMenuItem[];
  variant?: 'plain' | 'header';
}

export const ActionMenu = ({
  label,
  title = label,
  items,
  variant = 'plain',
}: ActionMenuProps) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        isVisible={isOpen}
        title={title}
        cancelLabel="Close"
        onCancel={() => setIsOpen(false)}>
        <View role="menu">
          {items.map(item => (
            <Touchable
              key={item.label}
              role="menuitem"
              style={styles.item}
              onPress={() => {
                setIsOpen(false);
                item.onPress();
              }}>
              <IconAvatar
                icon={item.icon}
                tone={item.isDestructive ? 'danger' : 'info'}
                size={40}
              />
              <AppText
                variant="bodyStrong"
                color={item.isDestructive ? 'danger' : 'text'}
                style={styles.label}>
                {item.label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </ConfirmDialog>
    </>
  );
};

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
  },
  label: {flex: 1},
});
