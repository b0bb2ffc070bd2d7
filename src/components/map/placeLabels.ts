import type {ScreenPoint, Size} from './mapProjection';

export type Rectangle = ScreenPoint & Size;

interface LabelRequest {
  /** Possible frames, best first. */
  candidates: Rectangle[];
}

const LABEL_GAP = 2;

export const createCenteredRectangle = (
  {x, y}: ScreenPoint,
  {width, height}: Size,
): Rectangle => ({x: x - width / 2, y: y - height / 2, width, height});

export const areOverlapping = (a: Rectangle, b: Rectangle): boolean =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

const isInside = (inner: Rectangle, outer: Rectangle): boolean =>
  inner.x >= outer.x &&
  inner.y >= outer.y &&
  inner.x + inner.width <= outer.x + outer.width &&
  inner.y + inner.height <= outer.y + outer.height;

/** Frames for a label of `size` beside a disc: below and above, right, left, then the corners. */
export const getFramesAround = (
  {x, y}: ScreenPoint,
  radius: number,
  size: Size,
  prefersAbove: boolean,
): Rectangle[] => {
  const dx = radius + LABEL_GAP + size.width / 2;
  const dy = radius + LABEL_GAP + size.height / 2;
  const firstDy = prefersAbove ? -dy : dy;
  const cornerDx = Math.max(size.width / 2 - radius, radius);
  return [
    {x, y: y + firstDy},
    {x, y: y - firstDy},
    {x: x + dx, y},
    {x: x - dx, y},
    {x: x + cornerDx, y: y + dy},
    {x: x - cornerDx, y: y + dy},
    {x: x + cornerDx, y: y - dy},
    {x: x - cornerDx, y: y - dy},
  ].map(center => createCenteredRectangle(center, size));
};

/**
 * Gives each request, in order, its first candidate that lies within `bounds`
 * and overlaps no obstacle and no earlier label. One that leaves `softObstacles`
 * visible is preferred. A request without a free candidate is omitted.
 */
export const placeLabels = <Request extends LabelRequest>(
  requests: readonly Request[],
  obstacles: readonly Rectangle[],
  softObstacles: readonly Rectangle[],
  bounds: Rectangle,
): (Request & {frame: Rectangle})[] => {
  const occupied = [...obstacles];
  return requests.flatMap(request => {
    const findFrame = (avoided: readonly Rectangle[]) =>
      request.candidates.find(
        candidate =>
          isInside(candidate, bounds) &&
          !avoided.some(other => areOverlapping(candidate, other)),
      );
    const frame =
      findFrame([...occupied, ...softObstacles]) ?? findFrame(occupied);
    if (frame === undefined) {
      return [];
    }
    occupied.push(frame);
    return [{...request, frame}];
  });
};
