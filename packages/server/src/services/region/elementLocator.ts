// Gives each OpenStreetMap element one position, from the elements before it.

import {
  getBearingDeg,
  getDistanceM,
  movePoint,
  type LatLng,
} from '@highbeam/shared';
import type { OsmElement, OsmRelation, OsmWay } from './osmReader';
import { createDiskIndex } from './temporaryFiles';

export interface ElementLocator {
  /** Elements must be added sorted by type, then by id. */
  addElement(element: OsmElement): void;
  /** Returns null when the element lies outside the extract. */
  locateElement(element: OsmElement): LatLng | null;
  close(): void;
}

/** Returns two opposite nodes of a ring, or the middle node of a line twice. */
function selectAnchorNodeIds({ refs, tags }: OsmWay): [number, number] {
  const middleId = refs[Math.floor(refs.length / 2)];
  const isArea = refs[0] === refs.at(-1) && !tags?.highway;
  return [isArea || refs.length === 2 ? refs[0] : middleId, middleId];
}

function getMidpoint(first: LatLng | null, second: LatLng | null) {
  if (!first || !second) return first ?? second;
  const distanceM = getDistanceM(first, second);
  return movePoint(first, getBearingDeg(first, second), distanceM / 2);
}

function locateFirst(ids: number[], locate: (id: number) => LatLng | null) {
  for (const id of ids) {
    const position = locate(id);
    if (position) return position;
  }
  return null;
}

export function createElementLocator(): ElementLocator {
  const positionsByNodeId = createDiskIndex();
  const anchorsByWayId = createDiskIndex();

  function locateNode(id: number): LatLng | null {
    const entry = positionsByNodeId.findEntry(id);
    return entry && { lat: entry[0], lng: entry[1] };
  }

  function locateWay(id: number): LatLng | null {
    const anchors = anchorsByWayId.findEntry(id);
    if (!anchors) return null;
    return getMidpoint(locateNode(anchors[0]), locateNode(anchors[1]));
  }

  function locateRelation({ members }: OsmRelation): LatLng | null {
    const outerIds = members
      .filter(({ type, role }) => type === 'way' && role !== 'inner')
      .map(member => member.ref);
    return getMidpoint(
      locateFirst(outerIds, locateWay),
      locateFirst(outerIds.slice(Math.floor(outerIds.length / 2)), locateWay)
    );
  }

  return {
    addElement(element) {
      if (element.type === 'node') {
        positionsByNodeId.addEntry(element.id, element.lat, element.lon);
      } else if (element.type === 'way' && element.refs.length > 0) {
        anchorsByWayId.addEntry(element.id, ...selectAnchorNodeIds(element));
      }
    },
    locateElement(element) {
      switch (element.type) {
        case 'node':
          return { lat: element.lat, lng: element.lon };
        case 'way':
          return locateWay(element.id) ?? locateFirst(element.refs, locateNode);
        case 'relation':
          return locateRelation(element);
      }
    },
    close() {
      positionsByNodeId.close();
      anchorsByWayId.close();
    },
  };
}
