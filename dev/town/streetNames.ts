// Gives each generated street a name that no other street has.

import type { Random } from '../random';

const NAME_STEMS =
  `Acorn Alder Almond Anchor Anvil Apple Archer Ash Aspen Aster Baker Barrel
  Beech Bell Birch Bittern Bluebell Bracken Bramble Brewer Briar Brook Candle Carter Cedar
  Chalk Chandler Chapel Cherry Chestnut Clover Cobble Cooper Copper Cowslip Crocus Curlew
  Cypress Daisy Damson Dove Draper Elder Elm Falcon Fennel Fern Finch Flax Fletcher Flint
  Forge Foxglove Garland Glover Gorse Granary Hawthorn Hazel Heather Holly Honey Iris Ivy
  Jasmine Juniper Kingfisher Lapwing Larch Lark Laurel Lavender Lilac Lime Linden Linnet
  Magpie Mallow Malt Maple Marigold Mason Meadow Mill Mint Moss Mulberry Myrtle Nettle Oak
  Olive Otter Paddock Pear Pewter Pine Plover Plum Poplar Poppy Potter Primrose Quince
  Raven Reed Robin Rope Rose Rowan Saddler Saffron Sage Skylark Slate Sorrel Sparrow Spindle
  Spring Spruce Starling Swallow Sycamore Tanner Teal Thatcher Thistle Thrush Thyme Tulip
  Vine Violet Wagtail Walnut Weaver Wheat Willow Yarrow Yew`.split(/\s+/);

export function createStreetNamer(random: Random) {
  const usedNames = new Set<string>();

  return function pickStreetName(suffixes: string[]): string {
    const unusedNames = suffixes
      .flatMap(suffix => NAME_STEMS.map(stem => `${stem} ${suffix}`))
      .filter(name => !usedNames.has(name));
    if (unusedNames.length === 0) {
      throw new Error(
        `No street name is left for the suffixes ${suffixes.join(', ')}.`
      );
    }
    const name = random.pickItem(unusedNames);
    usedNames.add(name);
    return name;
  };
}
