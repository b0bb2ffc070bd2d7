import noop from 'lodash/noop';
import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useRef,
} from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {SPACING} from '../theme';

interface FormScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

type SetFocusedField = (field: View | null) => void;

const SCROLL_EVENT_INTERVAL_MS = 100;

const FocusedFieldContext = createContext<SetFocusedField>(noop);

/** A field reports its view when it gains focus or changes size, and null when it loses focus. */
export const useSetFocusedField = (): SetFocusedField =>
  useContext(FocusedFieldContext);

/** Keeps the focused field and its error line in view when the keyboard shrinks the viewport. */
export const FormScrollView = ({
  contentStyle,
  children,
}: FormScrollViewProps) => {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const viewport = useRef({offset: 0, height: 0});

  const setFocusedField = useCallback<SetFocusedField>(field => {
    focusedField.current = field;
    if (field && contentRef.current) {
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + SPACING.xs - viewport.current.height;
        if (viewport.current.offset < minOffset) {
          scrollRef.current?.scrollTo({y: minOffset});
        }
      });
    }
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentContainerStyle={styles.grow}
      onScroll={({nativeEvent}) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({nativeEvent}) => {
        viewport.current.height = nativeEvent.layout.height;
        setFocusedField(focusedField.current);
      }}>
      <View ref={contentRef} style={[styles.grow, contentStyle]}>
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({grow: {flexGrow: 1}});
