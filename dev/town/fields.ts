// Scatters meadows and copses over the countryside, in the shape of fields.

import { polygonContains } from 'd3-polygon';
import type { Random } from '../random';
import { roughenOutline, tracePolygon } from './curves';
import { simplifyLine, type Point } from './plane';
import { DISTRICTS } from './plan/districts';
import type { Area } from './types';

const CELL_SIZE_M = 250;
const COLUMN_COUNT = 44;
const ROW_COUNT = 36;
const JITTER_M = 62;
const COUNTRYSIDE_RADIUS_M = 5000;
const EDGE_ROUGHNESS_M = 24;
const OUTLINE_TOLERANCE_M = 2;

/** Returns a corner of a tilted, warped lattice that is centred on the town. */
function pickLatticePoint(column: number, row: number, random: Random): Point {
  const x =
    (column - COLUMN_COUNT / 2) * CELL_SIZE_M +
    random.nextFloat(-JITTER_M, JITTER_M);
  const y =
    (row - ROW_COUNT / 2) * CELL_SIZE_M + random.nextFloat(-JITTER_M, JITTER_M);
  return [
    x - y / 4 + 220 * Math.sin(y / 900),
    y + x / 4 + 220 * Math.sin(x / 1100),
  ];
}

/** A slow wave makes woods and meadows cluster. Null leaves the field unmapped. */
function pickLanduse([x, y]: Point, random: Random): string | null {
  const wave = Math.sin(x / 520 + y / 1300) * Math.sin(y / 430 - x / 1700);
  const treeCover = wave + random.nextFloat(-0.25, 0.25);
  if (treeCover > 0.62) return 'forest';
  return treeCover > 0.36 ? 'meadow' : null;
}

function isCountryside(point: Point): boolean {
  return (
    Math.hypot(...point) < COUNTRYSIDE_RADIUS_M &&
    !DISTRICTS.some(({ outline }) => polygonContains(outline, point))
  );
}

export function layOutFields(random: Random): Area[] {
  const lattice = Array.from({ length: ROW_COUNT + 1 }, (_, row) =>
    Array.from({ length: COLUMN_COUNT + 1 }, (_, column) =>
      pickLatticePoint(column, row, random)
    )
  );
  const fields = [];
  for (let row = 0; row < ROW_COUNT; row += 1) {
    for (let column = 0; column < COLUMN_COUNT; column += 1) {
      const corners = [
        lattice[row][column],
        lattice[row][column + 1],
        lattice[row + 1][column + 1],
        lattice[row + 1][column],
      ];
      const landuse = pickLanduse(corners[0], random);
      if (!landuse) continue;
      const outline = roughenOutline(tracePolygon(corners), EDGE_ROUGHNESS_M);
      fields.push({
        outline: simplifyLine(outline, OUTLINE_TOLERANCE_M),
        tags: { landuse },
      });
    }
  }
  return fields.filter(field => field.outline.every(isCountryside));
}
