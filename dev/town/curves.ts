// Turns the plan's control points, written as "x,y x,y ...", into dense lines.

import {
  getTangentAngle,
  interpolatePoint,
  measureDistance,
  translatePoint,
  VERTEX_SPACING_M,
  type Point,
} from './plane';

export function parsePoints(controlPoints: string): Point[] {
  return controlPoints
    .trim()
    .split(/\s+/)
    .map(pair => {
      const [x, y] = pair.split(',').map(Number);
      return [x, y];
    });
}

/** Evaluates a Bézier curve of any degree by De Casteljau's algorithm. */
function evaluateBezier(handles: Point[], fraction: number): Point {
  if (handles.length === 1) return handles[0];
  const reduced = handles
    .slice(1)
    .map((handle, index) => interpolatePoint(handles[index], handle, fraction));
  return evaluateBezier(reduced, fraction);
}

/** Samples a Bézier curve, including its first point and excluding its last. */
function sampleBezier(handles: Point[]): Point[] {
  const chordM = measureDistance(handles[0], handles[handles.length - 1]);
  const sampleCount = Math.ceil(chordM / VERTEX_SPACING_M);
  return Array.from({ length: sampleCount }, (_, index) =>
    evaluateBezier(handles, index / sampleCount)
  );
}

function sampleSpan(points: Point[], index: number): Point[] {
  const [start, end] = [points[index], points[index + 1]];
  const handleM = measureDistance(start, end) / 3;
  return sampleBezier([
    start,
    translatePoint(start, getTangentAngle(points, index), handleM),
    translatePoint(end, getTangentAngle(points, index + 1), -handleM),
    end,
  ]);
}

/** Returns a smooth line that has every control point as a vertex. */
export function traceCurve(controlPoints: string | Point[]): Point[] {
  const points =
    typeof controlPoints === 'string'
      ? parsePoints(controlPoints)
      : controlPoints;
  const spans = points
    .slice(1)
    .flatMap((_, index) => sampleSpan(points, index));
  return [...spans, points[points.length - 1]];
}

/** Returns a smooth outline. Like every outline, it does not repeat its first point. */
export function traceOutline(controlPoints: string): Point[] {
  const points = parsePoints(controlPoints);
  const wrapped = [...points.slice(-1), ...points, ...points.slice(0, 2)];
  return points.flatMap((_, index) => sampleSpan(wrapped, index + 1));
}

/** Returns a dense outline with straight edges between `corners`. */
export function tracePolygon(corners: Point[]): Point[] {
  return corners.flatMap((corner, index) =>
    sampleBezier([corner, corners[(index + 1) % corners.length]])
  );
}

/** Displaces a smooth outline by a few sine waves, which gives a natural edge. */
export function roughenOutline(outline: Point[], amplitudeM: number): Point[] {
  const getShiftM = (phaseM: number) =>
    amplitudeM *
    (1.5 * Math.sin(phaseM / 173) +
      Math.sin(phaseM / 71) +
      Math.sin(phaseM / 29) / 4);
  return outline.map(([x, y]) => [
    x + getShiftM(y + x / 3),
    y + getShiftM(x - y / 3),
  ]);
}
