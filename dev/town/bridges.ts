// Splits roads into ways on the ground and ways on bridges.

import { indexLinePoints } from './pointIndex';
import type { Line } from './types';

const BRIDGE_TAGS = { bridge: 'yes', layer: '1' };

/** Makes a bridge of each part of `roads` within `halfSpanM` of `crossedLines`. */
export function addBridges(
  roads: Line[],
  crossedLines: Line[],
  halfSpanM: number
): Line[] {
  const crossedIndex = indexLinePoints(crossedLines);
  return roads.flatMap(({ points, tags }) => {
    const bridgeFlags = points.map(
      point => crossedIndex.findInRadius(point, halfSpanM).length > 0
    );
    const parts: Line[] = [];
    let startIndex = 0;
    for (let index = 1; index < points.length; index += 1) {
      const isBridge = bridgeFlags[startIndex];
      if (bridgeFlags[index] === isBridge && index < points.length - 1)
        continue;
      parts.push({
        points: points.slice(startIndex, index + 1),
        tags: isBridge ? { ...tags, ...BRIDGE_TAGS } : tags,
      });
      startIndex = index;
    }
    return parts;
  });
}
