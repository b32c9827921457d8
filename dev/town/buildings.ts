// Lines both sides of each road in a district with buildings.

import { polygonContains } from 'd3-polygon';
import type { Random } from '../random';
import { tracePolygon } from './curves';
import {
  getTangentAngle,
  RIGHT_ANGLE,
  translatePoint,
  VERTEX_SPACING_M,
  type Point,
} from './plane';
import { findDistrictStyle } from './plan/districts';
import { RAILWAY } from './plan/landscape';
import { MOTORWAY } from './plan/motorway';
import { createPointIndex } from './pointIndex';
import type { Area, Line } from './types';

interface Footprint {
  center: Point;
  angle: number;
  widthM: number;
  depthM: number;
}

interface Obstacle {
  point: Point;
  clearanceM: number;
}

const BUILDING_CLEARANCE_M = 0.5;
const STREET_CLEARANCE_M = 6.5;
const MAIN_ROAD_EXTRA_WIDTH_M = 3;
const BARRIER_CLEARANCE_M = 16;

function listCorners({ center, angle, widthM, depthM }: Footprint): Point[] {
  const getCorner = (along: number, across: number) =>
    translatePoint(
      translatePoint(center, angle, (along * widthM) / 2),
      angle + RIGHT_ANGLE,
      (across * depthM) / 2
    );
  return [
    getCorner(-1, -1),
    getCorner(1, -1),
    getCorner(1, 1),
    getCorner(-1, 1),
  ];
}

/** Returns the distance from `point` to the footprint, or 0 inside it. */
function measureGapM(
  { center, angle, widthM, depthM }: Footprint,
  point: Point
): number {
  const [deltaX, deltaY] = [point[0] - center[0], point[1] - center[1]];
  const alongM = Math.abs(deltaX * Math.cos(angle) + deltaY * Math.sin(angle));
  const acrossM = Math.abs(deltaY * Math.cos(angle) - deltaX * Math.sin(angle));
  return Math.hypot(
    Math.max(0, alongM - widthM / 2),
    Math.max(0, acrossM - depthM / 2)
  );
}

function isMainRoad(road: Line): boolean {
  return road.tags.highway !== 'residential';
}

function getExtraWidthM(road: Line): number {
  return isMainRoad(road) ? MAIN_ROAD_EXTRA_WIDTH_M : 0;
}

/** Buildings on main roads get addresses: odd on the left, even on the right. */
export function placeBuildings(
  roads: Line[],
  parks: Area[],
  random: Random
): Area[] {
  const buildings: Area[] = [];
  const obstacles = createPointIndex<Obstacle>();

  function addObstacles(points: Point[], clearanceM: number) {
    obstacles.addItems(points.map(point => ({ point, clearanceM })));
  }

  function isVacant(footprint: Footprint): boolean {
    const reachM =
      Math.hypot(footprint.widthM, footprint.depthM) / 2 + BARRIER_CLEARANCE_M;
    const isBuildable = (corner: Point) =>
      findDistrictStyle(corner) !== null &&
      !parks.some(park => polygonContains(park.outline, corner));
    return (
      obstacles
        .findInRadius(footprint.center, reachM)
        .every(
          ({ point, clearanceM }) => measureGapM(footprint, point) > clearanceM
        ) && listCorners(footprint).every(isBuildable)
    );
  }

  function fillRoadside(
    road: Line,
    sideAngle: number,
    firstHouseNumber: number
  ) {
    let houseNumber = firstHouseNumber;
    for (let index = 0; index < road.points.length; index += 1) {
      const style = findDistrictStyle(road.points[index])?.building;
      if (!style) continue;
      const widthM = random.nextFloat(...style.widthM);
      const depthM = random.nextFloat(...style.depthM);
      const centerIndex = index + Math.round(widthM / 2 / VERTEX_SPACING_M);
      if (centerIndex >= road.points.length) return;
      const angle = getTangentAngle(road.points, centerIndex);
      const offsetM =
        random.nextFloat(...style.setbackM) + getExtraWidthM(road) + depthM / 2;
      const center = translatePoint(
        road.points[centerIndex],
        angle + sideAngle,
        offsetM
      );
      const footprint = { center, angle, widthM, depthM };
      if (!isVacant(footprint)) continue;

      const outline = listCorners(footprint);
      const address = {
        'addr:housenumber': String(houseNumber),
        'addr:street': road.tags.name,
      };
      buildings.push({
        outline,
        tags: { building: style.type, ...(isMainRoad(road) && address) },
      });
      addObstacles([center, ...tracePolygon(outline)], BUILDING_CLEARANCE_M);
      houseNumber += 2;
      index +=
        Math.floor(
          (widthM + random.nextFloat(...style.gapM)) / VERTEX_SPACING_M
        ) - 1;
    }
  }

  for (const line of [RAILWAY, ...MOTORWAY])
    addObstacles(line.points, BARRIER_CLEARANCE_M);
  for (const road of roads)
    addObstacles(road.points, STREET_CLEARANCE_M + getExtraWidthM(road));
  for (const road of roads) {
    fillRoadside(road, RIGHT_ANGLE, 1);
    fillRoadside(road, -RIGHT_ANGLE, 2);
  }
  return buildings;
}
