import { type Shape, strokePath } from './shapes';
import { colors, pastels } from '../../theme/colors';

const BORDER_WIDTH = 6.5;
const SHADOW_TRANSFORM = 'translate(2 3)';

/** Returns shapes on top of a white border and its shadow, which follow every stroked shape. */
export function addDieCutBorder(shapes: readonly Shape[]): Shape[] {
  const strokedShapes = shapes.filter((shape) => shape.stroke);
  const borderPath = strokedShapes.map((shape) => shape.path).join('');
  const maxStrokeWidth = Math.max(...strokedShapes.map((shape) => shape.strokeWidth ?? 0));
  const strokeWidth = maxStrokeWidth + 2 * BORDER_WIDTH;
  return [
    { ...strokePath(borderPath, strokeWidth, colors.shadow), transform: SHADOW_TRANSFORM },
    strokePath(borderPath, strokeWidth, pastels.white),
    ...shapes,
  ];
}
