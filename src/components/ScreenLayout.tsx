import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  createThemedStyles,
  MAX_COLUMN_WIDTH,
  SCREEN_MARGIN,
  SPACING,
} from '../theme';
import {FormScrollView} from './FormScrollView';
import {
  HEADER_OVERLAP,
  ScreenHeader,
  type ScreenHeaderProps,
} from './ScreenHeader';
import {SkyGradient} from './SkyGradient';

interface ScreenLayoutProps extends ScreenHeaderProps {
  /** `fixed` is for content that scrolls itself; `fullBleed` also drops the margins. */
  mode?: 'scroll' | 'fixed' | 'fullBleed';
  /** Pinned below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

const TOP_PADDING = HEADER_OVERLAP + SPACING.md;

/** For the FlatList of a `fixed` layout. It takes over the layout's padding, so that its rows scroll under the header. */
export const SCREEN_LIST_PROPS = StyleSheet.create({
  style: {margin: -SCREEN_MARGIN, marginTop: -TOP_PADDING},
  contentContainerStyle: {padding: SCREEN_MARGIN, paddingTop: TOP_PADDING},
});

export const ScreenLayout = ({
  mode = 'scroll',
  footer,
  children,
  ...headerProps
}: ScreenLayoutProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeBottomPadding = Math.max(insets.bottom, SPACING.md);
  const bottomPadding = {
    paddingBottom: footer ? SCREEN_MARGIN : safeBottomPadding,
  };

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <View style={styles.fill}>
        {mode !== 'fullBleed' && <SkyGradient />}
        {mode === 'scroll' && (
          <FormScrollView
            contentStyle={[styles.column, styles.content, bottomPadding]}>
            {children}
          </FormScrollView>
        )}
        {mode === 'fixed' && (
          <View
            style={[styles.column, styles.content, styles.fill, bottomPadding]}>
            {children}
          </View>
        )}
        {mode === 'fullBleed' && children}
      </View>
      {footer ? (
        <View style={[styles.footer, {paddingBottom: safeBottomPadding}]}>
          <View style={styles.column}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    gap: SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
  },
  content: {paddingTop: TOP_PADDING},
  footer: {
    paddingTop: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
