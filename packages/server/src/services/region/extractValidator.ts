// Checks that a well-formed extract is also sorted, complete and drivable.

import { RegionImportError } from './errors';
import { isRoad } from './osmFeatures';
import type { OsmElement } from './osmReader';

export interface ExtractValidator {
  validateElement(element: OsmElement): void;
  /** Call after the last element. */
  validateCompleteness(): void;
}

const TYPE_ORDER = { node: 0, way: 1, relation: 2 };

export function createExtractValidator(filePath: string): ExtractValidator {
  let previous: OsmElement | null = null;
  let untaggedNodeCount = 0;
  let referenceCount = 0;
  let hasRoad = false;

  function isSorted({ type, id }: OsmElement): boolean {
    if (!previous) return true;
    return type === previous.type
      ? id > previous.id
      : TYPE_ORDER[type] > TYPE_ORDER[previous.type];
  }

  return {
    validateElement(element) {
      if (!isSorted(element)) {
        throw new RegionImportError(
          `${filePath} has ${element.type} ${element.id} twice or out of order. Sort it with "osmium sort", and remove old versions with "osmium time-filter".`
        );
      }
      previous = element;
      hasRoad ||= isRoad(element);
      if (element.type === 'way') referenceCount += element.refs.length;
      if (element.type === 'node' && !element.tags) untaggedNodeCount += 1;
    },

    // The format has no end marker. Ways follow nodes, so a file that was cut
    // between two blocks shows only by nodes that no way refers to.
    validateCompleteness() {
      if (untaggedNodeCount > referenceCount) {
        throw new RegionImportError(
          `${filePath} is truncated: at least ${untaggedNodeCount - referenceCount} of its nodes belong to ways that are missing. Download it again.`
        );
      }
      if (!hasRoad) {
        throw new RegionImportError(
          `${filePath} has no roads. It is truncated, or was filtered.`
        );
      }
    },
  };
}
