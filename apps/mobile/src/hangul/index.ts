/**
 * The handwriting engine: decomposition, stroke guides, stroke checking and romanization.
 *
 * A `character` is one compatibility jamo (ㄱ) or one precomposed syllable (한). The guide and check
 * functions throw a RangeError for anything else, so filter text with hasGuide first. Points are in
 * the unit box with y downward: divide canvas coordinates by the side of the square canvas.
 */
export { checkAttempt, checkBlankProgress } from './checking/blankCheck';
export { isAccidentalTap } from './checking/ink';
export type { AttemptResult, ProgressResult } from './checking/results';
export { checkTraceProgress } from './checking/traceCheck';
export type { Point, Stroke } from './geometry';
export { getGuideStrokes, getPenWidth, type GuideStroke, hasGuide } from './guide';
export { ALL_JAMO, isJamo, JAMO_GROUPS, type JamoGroup } from './jamo';
export { getJamoInfo } from './jamoInfo';
export { romanizeText } from './romanization';
export { decomposeSyllable, getSyllableJamo, isSyllable } from './syllable';
