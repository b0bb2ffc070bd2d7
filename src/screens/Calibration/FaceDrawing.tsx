import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import type {CalibrationFace} from '../../domain/flightComputer/calibrationFaces';
import {useTheme} from '../../theme';

interface FaceDrawingProps {
  face: CalibrationFace;
  size: number;
  /** Centers the scene, instead of keeping the table at one height across faces. */
  isCentered?: boolean;
}

/** The board is drawn 44 × 84, centered on the origin, with its nose up. */
const BOARD = {x: -22, y: -42, width: 44, height: 84, rx: 5};
const TERMINAL_XS = [-13.5, -4.5, 4.5, 13.5];
const BOARD_THICKNESS = 3;
const CENTERING_OFFSETS = {x: 20, y: 30, z: 0};

const getBoardTransform = ({axis, sign}: CalibrationFace): string => {
  switch (axis) {
    case 'z':
      return `translate(60 50) rotate(${sign === 1 ? 0 : 180})`;
    case 'x':
      return `translate(60 70) rotate(${-90 * sign})`;
    case 'y':
      return 'matrix(-0.32 0.55 -0.95 0 60 88)';
  }
};

const ComponentSide = () => {
  const {colors} = useTheme();
  return (
    <>
      <Path
        d="M0 -36 L12 -21 H4.5 V-8 H-4.5 V-21 H-12 Z"
        fill={colors.onAvatar}
      />
      <Rect x={-15} y={0} width={17} height={17} rx={2} fill={colors.header} />
      <Rect x={7} y={0} width={8} height={6} rx={1} fill={colors.accentLight} />
      <Circle cx={11} cy={13} r={3.5} fill={colors.accentLight} />
      <Rect x={-19} y={26} width={38} height={11} rx={2} fill={colors.accent} />
      {TERMINAL_XS.map(x => (
        <Circle key={x} cx={x} cy={31.5} r={2.8} fill={colors.header} />
      ))}
    </>
  );
};

const SolderSide = () => {
  const {colors} = useTheme();
  return (
    <>
      <Path
        d="M-13.5 31 V-6 L-6 -16 V-32 M-4.5 31 V2 L2 -7 V-24 M4.5 31 V10 L13.5 0 V-32 M13.5 31 V14"
        stroke={colors.accentLight}
        strokeOpacity={0.55}
        strokeWidth={1.2}
        fill="none"
      />
      {TERMINAL_XS.map(x => (
        <Circle key={x} cx={x} cy={31.5} r={2.4} fill={colors.accentLight} />
      ))}
    </>
  );
};

/** The flight computer resting on a table in one orientation. */
export const FaceDrawing = ({face, size, isCentered}: FaceDrawingProps) => {
  const {colors} = useTheme();
  const transform = getBoardTransform(face);
  const isFaceDown = face.axis === 'y' && face.sign === 1;
  const edgeOffset =
    face.axis === 'y' ? `0 ${BOARD_THICKNESS}` : `${BOARD_THICKNESS} -1`;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 ${isCentered ? CENTERING_OFFSETS[face.axis] : 0} 120 120`}
      aria-hidden>
      <Path d="M16 70 H104 L119 109 H1 Z" fill={colors.divider} />
      <Rect x={1} y={108} width={118} height={5} rx={2} fill={colors.outline} />
      <G transform={`translate(${edgeOffset}) ${transform}`}>
        <Rect {...BOARD} fill={colors.header} />
      </G>
      <G transform={transform}>
        <Rect {...BOARD} fill={colors.avatar} />
        {isFaceDown ? <SolderSide /> : <ComponentSide />}
      </G>
    </Svg>
  );
};
