// Decides from its tags whether an element is a destination, and of which kind.

import type { OsmElement, OsmTags } from './osmReader';

export interface Feature {
  /** The element's type initial and id, with the suffix "a" for an address. */
  id: string;
  kind: 'settlement' | 'district' | 'street' | 'address' | 'poi';
  /** For an address, the name of its street. */
  name: string;
  /** The ranking weight, from 12 for a named building to 72 for a metropolis. */
  importance: number;
  aliases?: string[];
  /** The typical extent of a settlement or district. */
  radiusM?: number;
  /** True for a peak, lake or hut: a destination only if a road passes nearby. */
  isWilderness?: boolean;
  houseNumber?: string;
  city?: string;
  /** Other parts of the postal address that a query may include. */
  addressParts?: string[];
}

type FeatureClass = Pick<
  Feature,
  'kind' | 'importance' | 'radiusM' | 'isWilderness'
>;
type PlaceClass = FeatureClass & { radiusM: number };

const PLACE_CLASSES = new Map<unknown, PlaceClass>([
  ['city', { kind: 'settlement', importance: 58, radiusM: 5000 }],
  ['town', { kind: 'settlement', importance: 44, radiusM: 2000 }],
  ['village', { kind: 'settlement', importance: 34, radiusM: 900 }],
  ['hamlet', { kind: 'settlement', importance: 27, radiusM: 300 }],
  ['borough', { kind: 'district', importance: 36, radiusM: 400 }],
  ['suburb', { kind: 'district', importance: 32, radiusM: 300 }],
  ['quarter', { kind: 'district', importance: 26, radiusM: 100 }],
  ['neighbourhood', { kind: 'district', importance: 23, radiusM: 50 }],
]);

const MAIN_ROAD_PATTERN = /^(motorway|trunk|primary|secondary)$/;
const MINOR_ROAD_PATTERN =
  /^(tertiary|unclassified|residential|living_street|service|pedestrian|track|road|\w+_link)$/;

const ADDRESS_IMPORTANCE = 16;

// The first matching rule gives the importance. A rule with no values takes any.
const POI_RULES: [importance: number, key: string, values?: RegExp][] = [
  [42, 'iata'],
  [26, 'aeroway', /^(aerodrome|terminal)$/],
  [24, 'railway', /^(station|halt)$/],
  [24, 'amenity', /^(hospital|university|ferry_terminal)$/],
  [24, 'tourism', /^(theme_park|zoo)$/],
  [24, 'leisure', /^stadium$/],
  [24, 'shop', /^mall$/],
  [20, 'highway', /^(services|rest_area|motorway_junction)$/],
  [20, 'mountain_pass'],
  [12, 'tourism', /^(information|artwork)$/],
  [18, 'amenity'],
  [18, 'shop'],
  [18, 'tourism'],
  [18, 'leisure'],
  [18, 'historic'],
  [18, 'healthcare'],
  [16, 'office'],
  [16, 'craft'],
  [16, 'landuse', /^(retail|commercial|industrial|cemetery|winter_sports)$/],
  [14, 'natural', /^(beach|water|peak)$/],
  [14, 'place', /^(square|farm|isolated_dwelling|island|locality)$/],
  [14, 'aerialway', /^station$/],
  [12, 'building'],
];

// English, and the second official languages of the covered countries.
const ALIAS_LANGUAGES = 'en ca cy de es eu fr ga it mi nl sr-Latn sv';
const ALIAS_KEYS = [
  ...['alt_name', 'official_name', 'short_name', 'int_name', 'brand', 'iata'],
  ...ALIAS_LANGUAGES.split(' ').map(language => `name:${language}`),
];

/** Returns the value on one line, or undefined when it is missing or blank. */
function readTag(tags: OsmTags, key: string): string | undefined {
  return tags[key]?.replace(/[\s\p{Cc}]+/gu, ' ').trim() || undefined;
}

function readTagLists(tags: OsmTags, keys: string[]): string[] {
  return Object.keys(tags)
    .filter(key => keys.includes(key))
    .flatMap(key => readTag(tags, key)?.split(';') ?? []);
}

export function isRoad({ type, tags }: OsmElement): boolean {
  if (type !== 'way' || !tags?.highway) return false;
  const { highway } = tags;
  return MAIN_ROAD_PATTERN.test(highway) || MINOR_ROAD_PATTERN.test(highway);
}

function isWilderness(tags: OsmTags): boolean {
  return (
    'natural' in tags ||
    'mountain_pass' in tags ||
    tags.place === 'locality' ||
    tags.amenity === 'shelter' ||
    /_hut$/.test(tags.tourism ?? '')
  );
}

/** Above 1,000 inhabitants, each factor of ten adds 3.5 to the importance. */
function scaleByPopulation(base: PlaceClass, tags: OsmTags) {
  const taggedPopulation = Number.parseInt(tags.population ?? '', 10) || 0;
  const population = Math.min(Math.max(taggedPopulation, 1000), 10_000_000);
  return {
    kind: base.kind,
    importance:
      base.importance + Math.round(3.5 * Math.log10(population / 1000)),
    radiusM:
      base.kind === 'settlement'
        ? Math.max(base.radiusM, 6 * Math.sqrt(population))
        : base.radiusM,
  };
}

function classifyElement(
  element: OsmElement,
  tags: OsmTags
): FeatureClass | null {
  const placeClass = PLACE_CLASSES.get(tags.place);
  if (placeClass) return scaleByPopulation(placeClass, tags);
  if (isRoad(element)) {
    const isMainRoad = MAIN_ROAD_PATTERN.test(tags.highway ?? '');
    return { kind: 'street', importance: isMainRoad ? 22 : 20 };
  }
  const rule = POI_RULES.find(([, key, values]) => {
    const value = tags[key];
    return value !== undefined && (values?.test(value) ?? true);
  });
  if (!rule) return null;
  return { kind: 'poi', importance: rule[0], isWilderness: isWilderness(tags) };
}

/** Returns the named place and the address that `element` stands for, if any. */
export function listFeatures(element: OsmElement): Feature[] {
  const { tags } = element;
  if (!tags) return [];
  const id = `${element.type[0]}${element.id}`;
  const postalFields = {
    city: readTag(tags, 'addr:city'),
    addressParts: readTagLists(tags, [
      'addr:suburb',
      'addr:state',
      'addr:postcode',
    ]),
  };
  const features: Feature[] = [];

  const roadNumbers = isRoad(element) ? readTagLists(tags, ['ref']) : [];
  const name =
    readTag(tags, 'name') ?? readTag(tags, 'brand') ?? roadNumbers[0];
  const featureClass = name ? classifyElement(element, tags) : null;
  if (featureClass) {
    const aliases = [...readTagLists(tags, ALIAS_KEYS), ...roadNumbers];
    // A station is usually named after its town alone.
    if (tags.railway === 'station') aliases.push(`${name} station`);
    features.push({ id, name, aliases, ...featureClass, ...postalFields });
  }

  const houseNumber = readTag(tags, 'addr:housenumber');
  const street = readTag(tags, 'addr:street') ?? readTag(tags, 'addr:place');
  if (houseNumber && street) {
    features.push({
      id: `${id}a`,
      kind: 'address',
      name: street,
      importance: ADDRESS_IMPORTANCE,
      houseNumber,
      ...postalFields,
    });
  }
  return features;
}
