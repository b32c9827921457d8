// The town's settlements, named places and neighbourhood parks.

import type { Point } from '../plane';
import type { Landmark } from '../types';

/** `tag` is written as "key=value". */
function createLandmark(name: string, tag: string, point: Point): Landmark {
  const [key, value] = tag.split('=');
  return { point, tags: { [key]: value, name } };
}

export const SETTLEMENTS: Landmark[] = [
  {
    point: [12, 14],
    tags: { place: 'town', name: 'Wrenford', population: '21400' },
  },
  createLandmark('Kestrel Top', 'place=village', [-690, 3052]),
  createLandmark('Oxley Green', 'place=village', [212, -2636]),
  createLandmark('Southbank', 'place=suburb', [-350, -1250]),
  createLandmark('Orchard End', 'place=suburb', [-1520, 20]),
  createLandmark('College Hill', 'place=suburb', [-220, 980]),
  createLandmark('Heronsgate', 'place=suburb', [1600, -100]),
  createLandmark('Foundry Park', 'place=suburb', [1450, -1280]),
];

/** Each moves into the building nearest to its point. */
export const NAMED_PLACES: Landmark[] = [
  createLandmark('Wrenford Station', 'railway=station', [150, 585]),
  createLandmark('Wrenford Hospital', 'amenity=hospital', [900, 130]),
  createLandmark('Wrenford College', 'amenity=college', [-280, 1220]),
  createLandmark('Wrenford Library', 'amenity=library', [-120, 25]),
  createLandmark('Town Hall', 'amenity=townhall', [30, -25]),
  createLandmark('Café Étoile', 'amenity=cafe', [140, 45]),
  createLandmark('Crêperie du Pont', 'amenity=restaurant', [-10, -410]),
  createLandmark('Jalapeño Cantina', 'amenity=restaurant', [-260, -10]),
  createLandmark('Kōwhai School', 'amenity=school', [-560, -1070]),
  createLandmark('Smörgås Deli', 'shop=deli', [25, 190]),
  createLandmark('Corn Exchange Theatre', 'amenity=theatre', [280, -110]),
  createLandmark('Wool Museum', 'tourism=museum', [-170, 200]),
  createLandmark('Rampart Church', 'amenity=place_of_worship', [-140, -170]),
  createLandmark('The Ferry Inn', 'amenity=pub', [-980, -710]),
  createLandmark('Riverside Hotel', 'tourism=hotel', [20, -660]),
  createLandmark('Southbank Market', 'shop=supermarket', [-40, -1090]),
  createLandmark('Harvest Foods', 'shop=supermarket', [1370, 120]),
  createLandmark('Westgate Fuel', 'amenity=fuel', [-1230, 205]),
  createLandmark('Foundry Fuel', 'amenity=fuel', [1780, -1110]),
  createLandmark('Orchard Pharmacy', 'amenity=pharmacy', [-1090, 850]),
  createLandmark(
    'Glasswater Sailing Club',
    'leisure=sports_centre',
    [1230, 1180]
  ),
  createLandmark('Beacon Lodge', 'tourism=hotel', [-560, 3140]),
  createLandmark('Oxley Village Store', 'shop=convenience', [260, -2620]),
];

/** Each fills the street block that contains its point. */
export const BLOCK_PARKS: Landmark[] = [
  createLandmark('Abbey Gardens', 'leisure=park', [130, -130]),
  createLandmark('Station Gardens', 'leisure=park', [-60, 430]),
  createLandmark('Bandstand Park', 'leisure=park', [90, -930]),
  createLandmark('Lantern Square', 'leisure=park', [620, 230]),
  createLandmark('College Fields', 'leisure=pitch', [-80, 1050]),
  createLandmark('Pippin Green', 'leisure=park', [-1050, 350]),
  createLandmark('Heron Common', 'leisure=park', [1480, 250]),
  createLandmark('Drovers Green', 'leisure=park', [-620, -1180]),
  createLandmark('Kite Field', 'leisure=park', [560, 900]),
];
