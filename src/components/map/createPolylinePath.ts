import type {ScreenPoint, Size} from './mapProjection';

/** Points closer than this to the previously drawn point change nothing visible. */
const MIN_SEGMENT_LENGTH = 2;

const isSegmentOutside = (a: ScreenPoint, b: ScreenPoint, size: Size) =>
  (a.x < 0 && b.x < 0) ||
  (a.y < 0 && b.y < 0) ||
  (a.x > size.width && b.x > size.width) ||
  (a.y > size.height && b.y > size.height);

const formatPoint = ({x, y}: ScreenPoint): string =>
  `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

/** SVG path data for the visible segments of a polyline. */
export const createPolylinePath = (
  points: readonly ScreenPoint[],
  size: Size,
): string => {
  const commands: string[] = [];
  let previous: ScreenPoint | undefined;
  let isPenDown = false;
  for (const point of points) {
    if (previous === undefined || isSegmentOutside(previous, point, size)) {
      previous = point;
      isPenDown = false;
    } else if (
      Math.abs(point.x - previous.x) + Math.abs(point.y - previous.y) >=
      MIN_SEGMENT_LENGTH
    ) {
      if (!isPenDown) {
        commands.push(`M${formatPoint(previous)}`);
      }
      commands.push(`L${formatPoint(point)}`);
      previous = point;
      isPenDown = true;
    }
  }
  return commands.join('');
};
