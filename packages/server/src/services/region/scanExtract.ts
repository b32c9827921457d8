// The import's one pass over the extract, which validates it and collects its
// destinations.

import { getDistanceM, type LatLng } from '@highbeam/shared';
import { createElementLocator } from './elementLocator';
import { createExtractValidator } from './extractValidator';
import { isRoad, listFeatures, type Feature } from './osmFeatures';
import { readOsmElements, type OsmElement } from './osmReader';
import { createRoadGrid } from './roadGrid';
import type { DiskList } from './temporaryFiles';

export type LocatedFeature = Feature & LatLng;

/** A settlement or a district, which other places can lie in. */
export interface Locality extends LatLng {
  id: string;
  name: string;
  radiusM: number;
  isDistrict: boolean;
}

/** An area this close to a locality of the same name is that locality's outline. */
const OUTLINE_RADIUS_M = 15_000;

export interface ScannedExtract {
  /** Read lazily from the buffer, which must stay open until they are consumed. */
  features: Iterable<LocatedFeature>;
  /** An upper bound, for progress reports. */
  maxFeatureCount: number;
  localities: Locality[];
}

export async function scanExtract(
  filePath: string,
  buffer: DiskList<LocatedFeature>,
  onProgress?: (fraction: number) => void
): Promise<ScannedExtract> {
  const validator = createExtractValidator(filePath);
  const locator = createElementLocator();
  const roadGrid = createRoadGrid();
  const localitiesByName = new Map<string, Locality[]>();
  let maxFeatureCount = 0;

  /** Returns false, and adds nothing, for the outline of a known locality. */
  function addLocality(locality: Locality, element: OsmElement): boolean {
    const key = locality.name.toLowerCase();
    const sameNameLocalities = localitiesByName.get(key) ?? [];
    const isOutline =
      element.type !== 'node' &&
      sameNameLocalities.some(
        other => getDistanceM(other, locality) < OUTLINE_RADIUS_M
      );
    if (!isOutline)
      localitiesByName.set(key, [...sameNameLocalities, locality]);
    return !isOutline;
  }

  function locateFeature(feature: Feature, element: OsmElement) {
    const position = locator.locateElement(element);
    if (!position) return null;
    const { id, name, kind, radiusM } = feature;
    if (radiusM !== undefined) {
      const isDistrict = kind === 'district';
      const locality = { id, name, radiusM, isDistrict, ...position };
      if (!addLocality(locality, element)) return null;
    }
    return { ...feature, ...position };
  }

  function recordRoad(element: OsmElement): void {
    if (!isRoad(element) || element.tags?.highway === 'track') return;
    const position = locator.locateElement(element);
    if (position) roadGrid.addRoad(position);
  }

  function* readReachableFeatures() {
    for (const feature of buffer.readItems()) {
      if (!feature.isWilderness || roadGrid.isNearRoad(feature)) yield feature;
    }
  }

  try {
    for await (const elements of readOsmElements(filePath, onProgress)) {
      const features: LocatedFeature[] = [];
      for (const element of elements) {
        validator.validateElement(element);
        locator.addElement(element);
        recordRoad(element);
        for (const feature of listFeatures(element)) {
          const locatedFeature = locateFeature(feature, element);
          if (locatedFeature) features.push(locatedFeature);
        }
      }
      buffer.appendItems(features);
      maxFeatureCount += features.length;
    }
  } finally {
    locator.close();
  }
  validator.validateCompleteness();
  return {
    features: readReachableFeatures(),
    localities: [...localitiesByName.values()].flat(),
    maxFeatureCount,
  };
}
