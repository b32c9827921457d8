// Maps OpenStreetMap tags to the base map's layers and classes.

import type { Tags } from './extract';
import type {
  BaseMapProperties,
  GreenClass,
  LandClass,
  PlaceClass,
  RoadClass,
} from './types';

/** Returns a look-up from a tag value to the class that lists it. */
function createClassifier<Class extends string>(
  valuesByClass: Record<Class, string[]>
) {
  const classes = Object.keys(valuesByClass) as Class[];
  return (value = '') =>
    classes.find(name => valuesByClass[name].includes(value));
}

const classifyHighway = createClassifier<RoadClass>({
  motorway: ['motorway'],
  primary: ['trunk', 'primary'],
  secondary: ['secondary'],
  tertiary: ['tertiary'],
  street: ['residential', 'unclassified', 'living_street'],
  service: ['service'],
  path: ['pedestrian', 'footway', 'cycleway', 'track'],
});

const classifyGreen = createClassifier<GreenClass>({
  park: [
    'park',
    'garden',
    'golf_course',
    'recreation_ground',
    'village_green',
    'cemetery',
  ],
  wood: ['wood', 'forest'],
  grass: ['grass', 'grassland', 'meadow'],
  pitch: ['pitch'],
});

const classifyLand = createClassifier<LandClass>({
  residential: ['residential'],
  commercial: ['commercial', 'retail'],
  industrial: ['industrial'],
  farmland: ['farmland', 'orchard', 'vineyard'],
});

const classifyWaterway = createClassifier({
  river: ['river', 'canal'],
  stream: ['stream'],
});

const classifyPlace = createClassifier<PlaceClass>({
  city: ['city'],
  town: ['town'],
  village: ['village'],
  suburb: ['suburb', 'quarter', 'neighbourhood'],
  hamlet: ['hamlet'],
});

function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

export function findRoadClass(tags: Tags): RoadClass | undefined {
  return tags.area === 'yes'
    ? undefined
    : classifyHighway(tags.highway?.replace(/_link$/, ''));
}

export function isTunnel(tags: Tags): boolean {
  return isSet(tags.tunnel);
}

function getStructureFlags(tags: Tags) {
  return {
    bridge: isSet(tags.bridge) || undefined,
    tunnel: isTunnel(tags) || undefined,
  };
}

export function classifyLine(tags: Tags): BaseMapProperties | null {
  const { name, ref } = tags;
  const roadClass = findRoadClass(tags);
  if (roadClass) {
    const link = tags.highway?.endsWith('_link') || undefined;
    return {
      layer: 'road',
      class: roadClass,
      name,
      ref,
      link,
      ...getStructureFlags(tags),
    };
  }
  if (tags.railway === 'rail')
    return { layer: 'rail', ...getStructureFlags(tags) };
  const waterwayClass = classifyWaterway(tags.waterway);
  return waterwayClass && !isTunnel(tags)
    ? { layer: 'waterway', class: waterwayClass, name }
    : null;
}

export function classifyArea(tags: Tags): BaseMapProperties | null {
  const { name, leisure, landuse, natural } = tags;
  if (isSet(tags.building)) return { layer: 'building' };
  if (natural === 'water' || landuse === 'reservoir')
    return { layer: 'water', name };
  const greenClass =
    classifyGreen(leisure) ?? classifyGreen(landuse) ?? classifyGreen(natural);
  if (greenClass) return { layer: 'green', class: greenClass, name };
  const landClass = classifyLand(landuse);
  return landClass ? { layer: 'land', class: landClass } : null;
}

export function classifyPoint(tags: Tags): BaseMapProperties | null {
  const { name } = tags;
  if (!name) return null;
  const placeClass = classifyPlace(tags.place);
  if (placeClass) return { layer: 'place', class: placeClass, name };
  const isPointOfInterest =
    tags.railway === 'station' ||
    [tags.amenity, tags.shop, tags.tourism, tags.leisure].some(isSet);
  return isPointOfInterest ? { layer: 'poi', name } : null;
}
