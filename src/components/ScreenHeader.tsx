import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  MAX_COLUMN_WIDTH,
  RADIUS,
  SPACING,
} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Drawn before the title, after any back button. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
}

/** How far the content runs under the header's rounded corners. */
export const HEADER_OVERLAP = RADIUS.card;

export const ScreenHeader = ({
  title,
  subtitle,
  headerLeft,
  headerRight,
}: ScreenHeaderProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  // canGoBack() is also true for the root screen while another one covers it.
  const isRoot = useNavigationState(({routes}) => routes[0]?.key === route.key);

  return (
    <View style={styles.edge}>
      <View style={[styles.header, {paddingTop: insets.top}]}>
        <View style={[styles.row, isRoot && styles.rootRow]}>
          {!isRoot && (
            <IconButton
              icon="chevron-left"
              label="Back"
              variant="header"
              onPress={() => navigation.goBack()}
            />
          )}
          {headerLeft}
          <View style={[styles.titles, !!headerLeft && styles.indentedTitles]}>
            <AppText
              variant="title"
              color="onHeader"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText
                variant="caption"
                color="onHeaderSecondary"
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {subtitle}
              </AppText>
            )}
          </View>
          <View style={styles.actions}>{headerRight}</View>
        </View>
      </View>
    </View>
  );
};

const BOTTOM_CORNERS = {
  borderBottomLeftRadius: RADIUS.card,
  borderBottomRightRadius: RADIUS.card,
};

const useStyles = createThemedStyles(({colors}) => ({
  edge: {
    ...BOTTOM_CORNERS,
    zIndex: 1,
    marginBottom: -HEADER_OVERLAP,
    paddingBottom: 3,
    backgroundColor: colors.headerEdge,
  },
  header: {...BOTTOM_CORNERS, backgroundColor: colors.header},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    minHeight: 64,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  rootRow: {paddingLeft: SPACING.lg},
  titles: {flex: 1, marginRight: SPACING.sm},
  indentedTitles: {marginLeft: SPACING.sm},
  actions: {flexDirection: 'row', alignItems: 'center'},
}));
