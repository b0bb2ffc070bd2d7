import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Rect, Text} from 'react-native-svg';
import {FONTS, MIN_FONT_SIZE, useTheme} from '../../theme';
import {type ChartMarker, layOutMarkers, MARKER_RADIUS} from './layOutMarkers';
import type {TimeChartLayout} from './layOutTimeChart';

export const TIME_AXIS_HEIGHT = 14;
const TEXT_PROPS = {fontSize: MIN_FONT_SIZE, textAnchor: 'middle'} as const;

interface ChartAnnotationsProps {
  layout: TimeChartLayout;
  markers: readonly ChartMarker[];
}

/** Round time ticks and event markers, neither of which chart-kit draws. */
export const ChartAnnotations = ({layout, markers}: ChartAnnotationsProps) => {
  const {colors} = useTheme();
  const {dots, labels} = layOutMarkers(markers, layout);
  const height = layout.size.height + TIME_AXIS_HEIGHT;
  return (
    <Svg
      width={layout.size.width}
      height={height}
      style={StyleSheet.absoluteFill}>
      {layout.timeTicks.map(({x, label}) => (
        <Text
          key={label}
          {...TEXT_PROPS}
          x={x}
          y={height - 4}
          fontFamily={FONTS.regular}
          fill={colors.textSecondary}>
          {label}
        </Text>
      ))}
      {labels.map(({text, frame}) => (
        <G key={text}>
          <Rect {...frame} rx={6} fill={colors.card} opacity={0.85} />
          <Text
            {...TEXT_PROPS}
            x={frame.x + frame.width / 2}
            y={frame.y + frame.height - 4}
            fontFamily={FONTS.semiBold}
            fill={colors.prediction}>
            {text}
          </Text>
        </G>
      ))}
      {dots.map(({x, y}) => (
        <Circle
          key={`${x},${y}`}
          cx={x}
          cy={y}
          r={MARKER_RADIUS}
          fill={colors.card}
          stroke={colors.prediction}
          strokeWidth={2.5}
        />
      ))}
    </Svg>
  );
};
