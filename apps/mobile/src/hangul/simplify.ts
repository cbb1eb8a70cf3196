import type { Point, Stroke } from './geometry';

interface FarthestPoint {
  index: number;
  distance: number;
}

/** Returns the point of stroke that is farthest from the segment between its ends. */
export function findFarthestPoint(stroke: Stroke): FarthestPoint {
  const lastIndex = stroke.length - 1;
  const { x: startX, y: startY } = stroke[0];
  const chordX = stroke[lastIndex].x - startX;
  const chordY = stroke[lastIndex].y - startY;
  const squaredChordLength = chordX * chordX + chordY * chordY;
  let farthestIndex = 0;
  let maxSquaredDistance = 0;
  for (let index = 1; index < lastIndex; index++) {
    let dx = stroke[index].x - startX;
    let dy = stroke[index].y - startY;
    const projection = dx * chordX + dy * chordY;
    if (projection > 0) {
      const fraction = projection < squaredChordLength ? projection / squaredChordLength : 1;
      dx -= chordX * fraction;
      dy -= chordY * fraction;
    }
    const squaredDistance = dx * dx + dy * dy;
    if (squaredDistance > maxSquaredDistance) {
      farthestIndex = index;
      maxSquaredDistance = squaredDistance;
    }
  }
  return { index: farthestIndex, distance: Math.sqrt(maxSquaredDistance) };
}

/** Removes deviations under tolerance from stroke and keeps its corners (Ramer-Douglas-Peucker). */
export function simplifyStroke<Vertex extends Point>(
  stroke: readonly Vertex[],
  tolerance: number,
): Vertex[] {
  if (stroke.length <= 2) return [...stroke];
  const { index, distance } = findFarthestPoint(stroke);
  if (distance <= tolerance) return [stroke[0], stroke[stroke.length - 1]];
  const head = simplifyStroke(stroke.slice(0, index + 1), tolerance);
  const tail = simplifyStroke(stroke.slice(index), tolerance);
  return head.concat(tail.slice(1));
}
