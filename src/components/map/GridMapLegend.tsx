import {View} from 'react-native';
import {createThemedStyles, SPACING} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {MAX_MAP_FONT_SCALE} from './GridMapLabel';
import type {GridMapLayout} from './layOutGridMap';
import type {Rectangle} from './placeLabels';

interface GridMapLegendProps {
  frame: Rectangle;
  scaleBar: GridMapLayout['scaleBar'];
}

/** The north arrow, and a scale bar as long as one grid cell. */
export const GridMapLegend = ({frame, scaleBar}: GridMapLegendProps) => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`North is up. Each square is ${scaleBar.label} wide.`}
      style={[styles.legend, {top: frame.y, height: frame.height}]}>
      <View style={styles.north}>
        <AppText variant="label" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
          N
        </AppText>
        <Icon name="navigation" size={16} color="text" />
      </View>
      <View>
        <AppText variant="label" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
          {scaleBar.label}
        </AppText>
        <View style={[styles.bar, {width: scaleBar.width}]} />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  legend: {
    position: 'absolute',
    left: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    paddingBottom: SPACING.md,
  },
  north: {alignItems: 'center'},
  bar: {
    height: 8,
    marginBottom: 2,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: colors.text,
  },
}));
