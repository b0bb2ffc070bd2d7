import {useWindowDimensions, View} from 'react-native';
import {createThemedStyles, FONTS, RADIUS, SHADOWS, SPACING} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {
  getBalancedColumnCount,
  getColumnBasis,
  useColumnWidth,
} from './useColumnWidth';

export interface LinkTile {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** A short word such as "New", shown on the tile's corner. */
  badge?: string;
}

const TILE_GAP = 6;
const MIN_TILE_WIDTH = 80;

export const LinkTileRow = ({links}: {links: readonly LinkTile[]}) => {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const columnCount = getBalancedColumnCount(
    links.length,
    useColumnWidth() + TILE_GAP,
    MIN_TILE_WIDTH * fontScale + TILE_GAP,
  );
  const flexBasis = getColumnBasis(columnCount);
  return (
    <View style={styles.row}>
      {links.map(({icon, label, onPress, badge}) => (
        <Touchable
          key={label}
          aria-label={badge ? `${label}, ${badge}` : label}
          onPress={() => onPress()}
          style={[styles.tile, {flexBasis}]}>
          <Icon name={icon} size={26} color="action" />
          <AppText align="center" style={styles.label}>
            {label}
          </AppText>
          {badge ? (
            <View style={styles.badge}>
              <AppText
                color="onAction"
                allowFontScaling={false}
                style={styles.label}>
                {badge}
              </AppText>
            </View>
          ) : null}
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: 15,
    paddingBottom: 14,
    paddingHorizontal: 2,
    borderRadius: 20,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  label: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 17},
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: 0,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
  },
}));
