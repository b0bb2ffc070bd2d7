import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Modal} from 'react-native-paper';
import {SCREEN_MARGIN, SPACING} from '../theme';
import {Card} from './Card';
import {DialogPortal} from './DialogHost';
import {FormScrollView} from './FormScrollView';
import {useChangeAnnouncement} from './useChangeAnnouncement';
import {useColumnWidth} from './useColumnWidth';
import {useDoubleTapGuard} from './useDoubleTapGuard';
import {useIsScreenCovered} from './useIsScreenCovered';

interface DialogFrameProps {
  /** Announced to screen readers when the dialog opens. */
  title: string;
  onDismiss: () => void;
  /** Stays visible below the scrolling content. */
  footer: ReactNode;
  /** Makes the footer ignore a double tap that opened the dialog. */
  guardsFooter: boolean;
  children: ReactNode;
}

const DOUBLE_TAP_WINDOW_MS = 300;

const DoubleTapGuard = ({children}: {children: ReactNode}) => {
  const isGuarded = useDoubleTapGuard(DOUBLE_TAP_WINDOW_MS);
  return (
    <View collapsable={false} style={isGuarded && styles.inert}>
      {children}
    </View>
  );
};

/** A modal card at the bottom of the screen, within reach of a thumb. It shows only while its screen is on top. */
export const DialogFrame = ({
  title,
  onDismiss,
  footer,
  guardsFooter,
  children,
}: DialogFrameProps) => {
  const width = useColumnWidth();
  useChangeAnnouncement(title, {announceOnMount: true});
  return useIsScreenCovered() ? null : (
    <DialogPortal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close dialog"
        style={styles.wrapper}
        contentContainerStyle={[styles.surface, {width}]}>
        <Card style={styles.card}>
          <FormScrollView contentStyle={styles.content}>
            {children}
          </FormScrollView>
          {guardsFooter ? <DoubleTapGuard>{footer}</DoubleTapGuard> : footer}
        </Card>
      </Modal>
    </DialogPortal>
  );
};

const styles = StyleSheet.create({
  inert: {pointerEvents: 'none'},
  wrapper: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SCREEN_MARGIN,
  },
  surface: {flexShrink: 1, shadowOpacity: 0},
  card: {flexShrink: 1},
  content: {gap: SPACING.md, padding: SPACING.xs},
});
