import type { Stroke } from '../geometry';
import { diagnoseDirectionMismatch } from './diagnosis';
import type { PreparedStroke } from './ink';
import { checkProgress, type Diagnosis } from './progress';
import type { ProgressResult } from './results';
import { findPositionFailure, getMeanDistance, matchesDirection, matchesStart } from './strokeRule';
import { pairStroke, type TemplateStroke } from './templates';

function isNearerStroke(
  ink: PreparedStroke,
  candidate: TemplateStroke,
  expectedDistance: number,
): boolean {
  const pair = pairStroke(ink, candidate);
  return (
    // The cheapest part of the rule goes first, because it rules out most candidates.
    matchesStart(pair) &&
    getMeanDistance(pair) < expectedDistance &&
    matchesDirection(pair) &&
    findPositionFailure(pair) === null
  );
}

function checkTracedStroke(
  ink: PreparedStroke,
  expected: TemplateStroke,
  later: TemplateStroke[],
): Diagnosis | null {
  const pair = pairStroke(ink, expected);
  const distance = getMeanDistance(pair);
  const isLaterStroke = (): boolean =>
    later.some((candidate) => isNearerStroke(ink, candidate, distance));
  if (!matchesDirection(pair))
    return () => diagnoseDirectionMismatch(ink, expected, isLaterStroke());
  if (isLaterStroke()) return () => 'order';
  // The start dot is visible here, so an entry hook must also begin near it.
  const cause = matchesStart({ ...pair, stroke: ink.points }) ? findPositionFailure(pair) : 'start';
  return cause ? () => cause : null;
}

/**
 * The pen-up check of the trace canvas, in canvas coordinates. strokes holds the strokes accepted so
 * far, then the new one. After a failure, remove the failed stroke and let the user draw it again.
 */
export function checkTraceProgress(character: string, strokes: readonly Stroke[]): ProgressResult {
  return checkProgress(character, strokes, checkTracedStroke).result;
}
