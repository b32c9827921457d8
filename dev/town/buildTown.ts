// Builds Wrenford, the practice town, from its plan. The result is deterministic.

import { polygonCentroid } from 'd3-polygon';
import { createRandom } from '../random';
import { shapeBlockParks } from './blockParks';
import { addBridges } from './bridges';
import { placeBuildings } from './buildings';
import { layOutFields } from './fields';
import { growStreets } from './growStreets';
import { createOsmBuilder, type OsmBuilder } from './osmBuilder';
import type { OsmData, Tags } from './osmPbfWriter';
import { findNearestIndex } from './plane';
import { CAMERA_SITES, type CameraSite } from './plan/cameras';
import { DISTRICTS } from './plan/districts';
import {
  FOOTPATHS,
  OPEN_AREAS,
  RAILWAY,
  RIVER,
  RIVER_HALF_WIDTH_M,
  STREAM,
} from './plan/landscape';
import { locateOnRoad, MAIN_ROADS } from './plan/mainRoads';
import { CARRIAGEWAYS, RAMPS, UNDERPASS_ROADS } from './plan/motorway';
import { NAMED_PLACES, SETTLEMENTS } from './plan/places';
import type { Line } from './types';

const TOWN_SEED = 7;
const RIVER_BRIDGE_HALF_SPAN_M = RIVER_HALF_WIDTH_M + 24;
const SHORT_BRIDGE_HALF_SPAN_M = 14;
const OVERPASS_HALF_SPAN_M = 28;
/** How many vertices lie between a camera and its `from` or `to` node. */
const ENFORCEMENT_VERTEX_COUNT = 6;

/** Maps a site as OpenStreetMap does: device nodes, and a relation for the direction. */
function addCameraSite(builder: OsmBuilder, site: CameraSite) {
  const devices = Object.entries(site.devices).map(([ref, near]) => ({
    ref,
    ...locateOnRoad(site.roadName, near),
  }));
  const {
    points,
    tags: { maxspeed },
  } = devices[0].road;
  const addMember = (role: string, index: number, tags?: Tags) => ({
    type: 'node' as const,
    id: builder.addNode(points[index], tags),
    role,
  });
  const deviceMembers = devices.map(({ ref, index }) =>
    addMember('device', index, {
      highway: 'speed_camera',
      ref,
      ...(site.enforcement !== 'traffic_signals' && { maxspeed }),
    })
  );
  if (!site.enforcement) return;
  builder.addRelation(
    [
      addMember('from', devices[0].index - ENFORCEMENT_VERTEX_COUNT),
      ...deviceMembers,
      addMember(
        'to',
        devices[devices.length - 1].index + ENFORCEMENT_VERTEX_COUNT
      ),
    ],
    { type: 'enforcement', enforcement: site.enforcement }
  );
}

function listPlannedWays(): Line[] {
  const overRiver = addBridges(MAIN_ROADS, [RIVER], RIVER_BRIDGE_HALF_SPAN_M);
  return [
    ...addBridges(overRiver, [RAILWAY, STREAM], SHORT_BRIDGE_HALF_SPAN_M),
    ...addBridges(CARRIAGEWAYS, UNDERPASS_ROADS, OVERPASS_HALF_SPAN_M),
    ...RAMPS,
  ];
}

export function buildTown(): Required<OsmData> {
  const random = createRandom(TOWN_SEED);
  const streets = growStreets(random);
  const roads = [...MAIN_ROADS, ...streets];
  const blockParks = shapeBlockParks([...roads, RAILWAY]);
  const buildings = placeBuildings(roads, blockParks, random);
  const buildingCenters = buildings.map(({ outline }) =>
    polygonCentroid(outline)
  );
  const districtAreas = DISTRICTS.toReversed().map(({ outline, style }) => ({
    outline,
    tags: { landuse: style.landuse },
  }));

  const builder = createOsmBuilder();
  for (const site of CAMERA_SITES) addCameraSite(builder, site);
  for (const { point, tags } of SETTLEMENTS) builder.addNode(point, tags);
  for (const { point, tags } of NAMED_PLACES) {
    builder.addNode(
      buildingCenters[findNearestIndex(buildingCenters, point)],
      tags
    );
  }
  builder.addLines([...listPlannedWays(), ...streets]);
  builder.addLines([RIVER, STREAM, RAILWAY, ...FOOTPATHS]);
  for (const area of [
    ...layOutFields(random),
    ...districtAreas,
    ...OPEN_AREAS,
    ...blockParks,
    ...buildings,
  ])
    builder.addArea(area);
  return builder.getData();
}
