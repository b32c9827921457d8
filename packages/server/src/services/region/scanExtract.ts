// The import's one pass over the extract, which validates it and collects its
// destinations.

import { getDistanceM, type LatLng } from '@highbeam/shared';
import { createElementLocator } from './elementLocator';
import { createExtractValidator } from './extractValidator';
import { listFeatures, type Feature } from './osmFeatures';
import { readOsmElements, type OsmElement } from './osmReader';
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

/** Appends every destination to `output`, and returns the localities among them. */
export async function scanExtract(
  filePath: string,
  output: DiskList<LocatedFeature>,
  onProgress?: (fraction: number) => void
): Promise<{ localities: Locality[]; featureCount: number }> {
  const validator = createExtractValidator(filePath);
  const locator = createElementLocator();
  const localitiesByName = new Map<string, Locality[]>();
  let featureCount = 0;

  /** Returns false, and adds nothing, for the outline of a known locality. */
  function addLocality(locality: Locality, element: OsmElement): boolean {
    const key = locality.name.toLowerCase();
    const namesakes = localitiesByName.get(key) ?? [];
    const isOutline =
      element.type !== 'node' &&
      namesakes.some(other => getDistanceM(other, locality) < OUTLINE_RADIUS_M);
    if (!isOutline) localitiesByName.set(key, [...namesakes, locality]);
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

  try {
    for await (const elements of readOsmElements(filePath, onProgress)) {
      const features: LocatedFeature[] = [];
      for (const element of elements) {
        validator.validateElement(element);
        locator.addElement(element);
        for (const feature of listFeatures(element)) {
          const locatedFeature = locateFeature(feature, element);
          if (locatedFeature) features.push(locatedFeature);
        }
      }
      output.appendItems(features);
      featureCount += features.length;
    }
  } finally {
    locator.close();
  }
  validator.validateCompleteness();
  return { localities: [...localitiesByName.values()].flat(), featureCount };
}
