import {View} from 'react-native';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {AppText} from '../AppText';
import type {PlacedLabel} from './layOutGridMap';

/** Larger labels would cover the map. The telemetry strip scales fully. */
export const MAX_MAP_FONT_SCALE = 1.3;

const getLabelColor = ({marker}: PlacedLabel) => {
  if (marker?.kind === 'prediction') {
    return 'prediction';
  }
  return marker === null || marker.isStale ? 'textSecondary' : 'text';
};

export const GridMapLabel = ({label}: {label: PlacedLabel}) => {
  const styles = useStyles();
  const {x: left, y: top, width, height} = label.frame;
  return (
    <View aria-hidden style={[styles.frame, {left, top, width, height}]}>
      <AppText
        variant={label.marker ? 'label' : 'caption'}
        color={getLabelColor(label)}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
        style={styles.text}>
        {label.text}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  frame: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
  text: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mapBackground,
  },
}));
