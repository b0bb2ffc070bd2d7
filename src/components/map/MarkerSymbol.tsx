import {View} from 'react-native';
import {createThemedStyles, RADIUS, useTheme} from '../../theme';
import {Icon} from '../Icon';
import type {MapMarker} from './MapViewProps';

export {MARKER_SIZES} from './markerSizes';

const DISCS = {
  tracker: {icon: 'rocket-launch', fill: 'avatar', iconColor: 'onAvatar'},
  phone: {icon: 'account', fill: 'action', iconColor: 'onAction'},
  groundStation: {
    icon: 'access-point',
    fill: 'selected',
    iconColor: 'onSelected',
  },
  target: {icon: 'flag', fill: 'selected', iconColor: 'onSelected'},
} as const;

interface MarkerSymbolProps {
  marker: Pick<MapMarker, 'kind' | 'isStale'>;
}

/** Fills its parent. A prediction keeps its own color when old: it is then the place to walk to. */
export const MarkerSymbol = ({marker: {kind, isStale}}: MarkerSymbolProps) => {
  const {colors} = useTheme();
  const styles = useStyles();
  if (kind === 'prediction') {
    return <Icon name="close-thick" size={22} color="prediction" />;
  }
  if (kind === 'pad') {
    return <View style={[styles.disc, styles.pad]} />;
  }
  const {icon, fill, iconColor} = DISCS[kind];
  const backgroundColor = colors[isStale ? 'textSecondary' : fill];
  return (
    <View style={[styles.disc, {backgroundColor}]}>
      <Icon name={icon} size={20} color={isStale ? 'card' : iconColor} />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  disc: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.card,
  },
  pad: {borderColor: colors.action, backgroundColor: colors.card},
}));
