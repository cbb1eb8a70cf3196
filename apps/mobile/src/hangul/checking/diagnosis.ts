import type { PreparedStroke } from './ink';
import type { StrokeFailure } from './results';
import { matchesBend, matchesDirection } from './strokeRule';
import { pairStroke, type TemplateStroke } from './templates';

/** Names the cause for ink that does not follow the direction of expected. */
export function diagnoseDirectionMismatch(
  ink: PreparedStroke,
  expected: TemplateStroke,
  isLaterStroke: boolean,
): StrokeFailure {
  const { stroke, guide } = pairStroke(ink, expected);
  if (matchesDirection({ stroke: [...stroke].reverse(), guide })) return 'direction';
  if (isLaterStroke) return 'order';
  return matchesBend({ stroke, guide }) ? 'direction' : 'shape';
}
