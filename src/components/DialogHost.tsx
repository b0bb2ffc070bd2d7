import {
  createContext,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

type SetDialogCount = (update: (dialogCount: number) => number) => void;

const DialogCountContext = createContext<SetDialogCount | null>(null);

/**
 * Hides its children from screen readers while a dialog covers them. Paper's
 * Modal marks itself as modal only on iOS, and only among its own siblings.
 */
export const DialogHost = ({children}: {children: ReactNode}) => {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      {/* A collapsable view would re-parent the native stack whenever aria-hidden changes. */}
      <View
        collapsable={false}
        aria-hidden={dialogCount > 0}
        style={styles.fill}>
        {children}
      </View>
    </DialogCountContext>
  );
};

/** Renders its children above the DialogHost, and takes the focus from any field below. */
export const DialogPortal = ({children}: {children: ReactNode}) => {
  const setDialogCount = useContext(DialogCountContext);
  useLayoutEffect(() => {
    // Runs before the portal mounts its content, so a field of the dialog can still take focus.
    Keyboard.dismiss();
    setDialogCount?.(dialogCount => dialogCount + 1);
    return () => setDialogCount?.(dialogCount => dialogCount - 1);
  }, [setDialogCount]);
  return <Portal>{children}</Portal>;
};

const styles = StyleSheet.create({fill: {flex: 1}});
