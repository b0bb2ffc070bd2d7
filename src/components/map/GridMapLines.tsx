import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../../theme';
import type {GridMapLayout} from './layOutGridMap';
import type {Size} from './mapProjection';

interface GridMapLinesProps {
  layout: GridMapLayout;
  size: Size;
}

export const GridMapLines = ({layout, size}: GridMapLinesProps) => {
  const {colors} = useTheme();
  return (
    <Svg {...size} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={layout.gridPath} stroke={colors.mapGrid} />
      <Path
        d={layout.ringPath}
        stroke={colors.mapRing}
        strokeDasharray={[3, 5]}
      />
      {layout.circles.map(({id, point, circleRadius}) => (
        <Circle
          key={id}
          cx={point.x}
          cy={point.y}
          r={circleRadius}
          fill={colors.prediction}
          fillOpacity={0.12}
          stroke={colors.prediction}
          strokeDasharray={[5, 4]}
        />
      ))}
      <Path d={layout.trailPath} stroke={colors.action} strokeWidth={3.5} />
      <Path
        d={layout.predictedPath}
        stroke={colors.prediction}
        strokeWidth={2.5}
        strokeDasharray={[3, 6]}
      />
    </Svg>
  );
};
