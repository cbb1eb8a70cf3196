/**
 * Builders of SVG path data. Each takes the centre of its figure, and returns only absolute
 * M, L, Q, C and Z commands, so that transformPath accepts the result.
 */

export type Point = readonly [x: number, y: number];

interface PathTransform {
  x?: number;
  y?: number;
  scale?: number;
  /** The vertical scale, when it differs from scale. */
  scaleY?: number;
  /** Clockwise, in degrees. */
  rotation?: number;
}

const COORDINATE_PAIR = /(-?[\d.]+)[ ,]+(-?[\d.]+)/g;

/** The width of the templates below, which are centred on the origin. */
const TEMPLATE_SIZE = 100;
const CIRCLE_TEMPLATE =
  'M0 -50C27.6 -50 50 -27.6 50 0C50 27.6 27.6 50 0 50C-27.6 50 -50 27.6 -50 0C-50 -27.6 -27.6 -50 0 -50Z';
const HEART_TEMPLATE =
  'M0 44C-49 12 -56 -12 -46 -30C-37 -49 -11 -48 0 -26C11 -48 37 -49 46 -30C56 -12 49 12 0 44Z';
const STAR_TEMPLATE = 'M0 -50L16 -20L50 -14L26 11L31 45L0 30L-31 45L-26 11L-50 -14L-16 -20Z';
const SPARKLE_TEMPLATE = 'M0 -55Q6 -6 50 0Q6 6 0 55Q-6 6 -50 0Q-6 -6 0 -55Z';
const CLOUD_TEMPLATE = 'M-28 30C-57 30 -57 -8 -31 -10C-31 -43 17 -45 24 -15C59 -19 61 30 31 30Z';

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Returns the point at radius from (x, y). angle is in degrees, clockwise from the top. */
export function getPolarPoint(x: number, y: number, radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + radius * Math.sin(radians), y - radius * Math.cos(radians)];
}

/** Scales, rotates and then translates path, which may use only absolute M, L, Q, C and Z. */
export function transformPath(
  path: string,
  { x = 0, y = 0, scale = 1, scaleY = scale, rotation = 0 }: PathTransform,
): string {
  const cosine = Math.cos((rotation * Math.PI) / 180);
  const sine = Math.sin((rotation * Math.PI) / 180);
  return path.replace(COORDINATE_PAIR, (_pair, pathX: string, pathY: string) => {
    const scaledX = Number(pathX) * scale;
    const scaledY = Number(pathY) * scaleY;
    return formatPoint(
      x + scaledX * cosine - scaledY * sine,
      y + scaledX * sine + scaledY * cosine,
    );
  });
}

/** Returns path together with its reflection in the vertical line at axisX. */
export function mirrorPath(path: string, axisX: number): string {
  return path + transformPath(path, { x: 2 * axisX, scale: -1, scaleY: 1 });
}

/** Joins the paths that createPath returns for each index below count. */
export function repeatPath(count: number, createPath: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => createPath(index)).join('');
}

export function createPolyline(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => formatPoint(x, y)).join('L')}`;
}

export function createEllipse(
  x: number,
  y: number,
  width: number,
  height: number,
  rotation = 0,
): string {
  const scales = { scale: width / TEMPLATE_SIZE, scaleY: height / TEMPLATE_SIZE };
  return transformPath(CIRCLE_TEMPLATE, { x, y, rotation, ...scales });
}

export function createCircle(x: number, y: number, diameter: number): string {
  return createEllipse(x, y, diameter, diameter);
}

export function createRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  cornerRadius = 0,
): string {
  const [outerX, outerY] = [width / 2, height / 2];
  const [innerX, innerY] = [outerX - cornerRadius, outerY - cornerRadius];
  const path =
    `M${innerX} ${-outerY}Q${outerX} ${-outerY} ${outerX} ${-innerY}` +
    `L${outerX} ${innerY}Q${outerX} ${outerY} ${innerX} ${outerY}` +
    `L${-innerX} ${outerY}Q${-outerX} ${outerY} ${-outerX} ${innerY}` +
    `L${-outerX} ${-innerY}Q${-outerX} ${-outerY} ${-innerX} ${-outerY}Z`;
  return transformPath(path, { x, y });
}

export function createHeart(x: number, y: number, width: number, rotation = 0): string {
  return transformPath(HEART_TEMPLATE, { x, y, rotation, scale: width / TEMPLATE_SIZE });
}

export function createStar(x: number, y: number, width: number, rotation = 0): string {
  return transformPath(STAR_TEMPLATE, { x, y, rotation, scale: width / TEMPLATE_SIZE });
}

export function createSparkle(x: number, y: number, width: number): string {
  return transformPath(SPARKLE_TEMPLATE, { x, y, scale: width / TEMPLATE_SIZE });
}

export function createCloud(x: number, y: number, width: number): string {
  return transformPath(CLOUD_TEMPLATE, { x, y, scale: width / TEMPLATE_SIZE });
}

/** Returns a circle of diameter with lobeCount round lobes outside it: a flower or a lace edge. */
export function createScallop(
  x: number,
  y: number,
  diameter: number,
  lobeCount: number,
  lobeHeight: number,
): string {
  const lobeAngle = 360 / lobeCount;
  const [endX, endY] = getPolarPoint(0, 0, diameter / 2, lobeAngle / 2);
  // A cubic curve rises three quarters of the way to its control points.
  const controlY = endY - lobeHeight / 0.75;
  const controlX = Math.max(endX * 0.8, lobeHeight * 1.1);
  const lobe = `C${formatPoint(-controlX, controlY)} ${formatPoint(controlX, controlY)} ${formatPoint(endX, endY)}`;
  const lobes = repeatPath(lobeCount, (index) =>
    transformPath(lobe, { x, y, rotation: index * lobeAngle }),
  );
  return `M${formatPoint(x - endX, y + endY)}${lobes}Z`;
}

export function createFlower(x: number, y: number, width: number, rotation = 0): string {
  return transformPath(createScallop(0, 0, width * 0.46, 5, width * 0.31), { x, y, rotation });
}
