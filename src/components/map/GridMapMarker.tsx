import {View} from 'react-native';
import {createThemedStyles, RADIUS} from '../../theme';
import {Icon} from '../Icon';
import type {PlacedMarker} from './layOutGridMap';

const APPEARANCES = {
  tracker: {icon: 'rocket-launch', fill: 'avatar', iconColor: 'onAvatar'},
  phone: {icon: 'account', fill: 'action', iconColor: 'onAction'},
  groundStation: {
    icon: 'radio-tower',
    fill: 'selected',
    iconColor: 'onSelected',
  },
  target: {icon: 'flag', fill: 'selected', iconColor: 'onSelected'},
} as const;

const MarkerSymbol = ({marker: {kind, isStale}}: {marker: PlacedMarker}) => {
  const styles = useStyles();
  if (kind === 'prediction') {
    return <Icon name="close-thick" size={22} color="prediction" />;
  }
  if (kind === 'pad') {
    return <View style={styles.pad} />;
  }
  const {icon, fill, iconColor} = APPEARANCES[kind];
  return (
    <View style={[styles.disc, styles[isStale ? 'stale' : fill]]}>
      <Icon name={icon} size={20} color={isStale ? 'card' : iconColor} />
    </View>
  );
};

export const GridMapMarker = ({marker}: {marker: PlacedMarker}) => {
  const styles = useStyles();
  const {x: left, y: top, width, height} = marker.frame;
  return (
    <View
      accessible
      role="img"
      aria-label={`Map marker: ${marker.label}`}
      style={[styles.frame, {left, top, width, height}]}>
      <MarkerSymbol marker={marker} />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  frame: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
  disc: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.card,
  },
  pad: {
    width: '100%',
    height: '100%',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.action,
    backgroundColor: colors.card,
  },
  avatar: {backgroundColor: colors.avatar},
  action: {backgroundColor: colors.action},
  selected: {backgroundColor: colors.selected},
  stale: {backgroundColor: colors.textSecondary},
}));
