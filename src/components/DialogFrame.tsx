import {type ReactNode, useEffect, useState} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {MAX_COLUMN_WIDTH, SCREEN_MARGIN, SPACING} from '../theme';
import {Card} from './Card';

interface DialogFrameProps {
  onDismiss: () => void;
  /** Stays visible below the scrolling content. */
  footer: ReactNode;
  /** Makes the footer ignore a double tap that opened the dialog. */
  guardsFooter: boolean;
  children: ReactNode;
}

/** The second half of a double tap must not land on a button that has just appeared. */
const DOUBLE_TAP_WINDOW_MS = 300;

const DoubleTapGuard = ({children}: {children: ReactNode}) => {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={isGuarding && styles.inert}>{children}</View>;
};

/** A modal card at the bottom of the screen, within reach of a thumb and above the keyboard. */
export const DialogFrame = ({
  onDismiss,
  footer,
  guardsFooter,
  children,
}: DialogFrameProps) => (
  <Portal>
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel="Close dialog"
          style={styles.wrapper}
          contentContainerStyle={styles.surface}>
          <Card style={styles.card}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {guardsFooter ? <DoubleTapGuard>{footer}</DoubleTapGuard> : footer}
          </Card>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  </Portal>
);

const styles = StyleSheet.create({
  fill: {flex: 1},
  inert: {pointerEvents: 'none'},
  wrapper: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SCREEN_MARGIN,
  },
  surface: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH - 2 * SCREEN_MARGIN,
    shadowOpacity: 0,
  },
  card: {flexShrink: 1},
  content: {gap: SPACING.md, padding: SPACING.xs},
});
