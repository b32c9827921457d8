// The searchable places of the imported region. An import drops and recreates
// `places` and `place_words`, so no foreign key or view may refer to them.

import {
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  smallint,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The "C" collation lets a B-tree index serve prefix ranges. */
const asciiText = customType<{ data: string }>({
  dataType: () => 'text COLLATE "C"',
});

/** Rows are stored in descending order of `importance`. */
export const places = pgTable(
  'places',
  {
    id: text('id').notNull(),
    name: text('name').notNull(),
    locality: text('locality').notNull(),
    countryCode: text('country_code'),
    lat: doublePrecision('lat').notNull(),
    lng: doublePrecision('lng').notNull(),
    importance: smallint('importance').notNull(),
    /** The normalised name, followed by its variants and aliases. */
    spellings: text('spellings').array().notNull(),
    lexemes: tsvector('lexemes').notNull(),
  },
  table => [index('places_lexemes_index').using('gin', table.lexemes)]
);

/** Every normalised word in `places`, for query planning and typo correction. */
export const placeWords = pgTable(
  'place_words',
  {
    word: asciiText('word').notNull(),
    placeCount: integer('place_count').notNull(),
  },
  table => [uniqueIndex('place_words_word_index').on(table.word)]
);

/** Has one row, which describes the last import, or none before the first. */
export const regionImports = pgTable('region_imports', {
  /** SHA-256 of the extract, in hexadecimal. */
  checksum: text('checksum').notNull(),
  /** Null when the import built no routing tiles. */
  tileDirectoryName: text('tile_directory_name'),
});
