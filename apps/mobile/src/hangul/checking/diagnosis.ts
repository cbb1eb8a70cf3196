import type { InkStroke } from './ink';
import type { StrokeFailure } from './results';
import { addsCorner, lacksCorner, matchesDirection } from './strokeRule';
import { pairStroke, type TemplateStroke } from './templates';

/** Names the cause for ink that does not follow the direction of expected. */
export function diagnoseDirectionMismatch(
  ink: InkStroke,
  expected: TemplateStroke,
  isLaterStroke: boolean,
): StrokeFailure {
  const { stroke, guide } = pairStroke(ink, expected);
  if (matchesDirection([...stroke].reverse(), guide)) return 'direction';
  if (isLaterStroke) return 'order';
  return lacksCorner(stroke, guide) || addsCorner(stroke, guide) ? 'shape' : 'direction';
}
