import range from 'lodash/range';
import {memo} from 'react';
import Svg, {Circle, G, Path, Text} from 'react-native-svg';
import {RADIANS_PER_DEGREE} from '../../domain/geo';
import {FONTS, useTheme} from '../../theme';

/** The dial is drawn in a square from −100 to 100, with north toward negative y. */
export const DIAL_VIEW_BOX = '-100 -100 200 200';

const CARDINAL_POINTS = ['N', 'E', 'S', 'W'];

const createTickPath = (anglesDeg: number[], innerRadius: number): string =>
  anglesDeg
    .map(angleDeg => {
      const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
      const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
      return `M${sine * innerRadius} ${cosine * innerRadius}L${sine * 93} ${cosine * 93}`;
    })
    .join('');

const MINOR_TICKS = createTickPath(range(0, 360, 5), 88);
const MAJOR_TICKS = createTickPath(range(0, 360, 30), 85);

export const CompassRose = memo(() => {
  const {colors} = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
      <Path d={MINOR_TICKS} stroke={colors.mapRing} strokeWidth={0.7} />
      <Path d={MAJOR_TICKS} stroke={colors.text} strokeWidth={1.5} />
      <Circle r={80} fill={colors.header} />
      {CARDINAL_POINTS.map((letter, index) => (
        <G key={letter} transform={`rotate(${index * 90})`}>
          <Text
            y={-65}
            textAnchor="middle"
            fontFamily={FONTS.bold}
            fontSize={12}
            fill={letter === 'N' ? colors.compassNorth : colors.onHeader}>
            {letter}
          </Text>
        </G>
      ))}
    </Svg>
  );
});
