CREATE TABLE "place_words" (
	"word" text COLLATE "C" NOT NULL,
	"place_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text NOT NULL,
	"name" text NOT NULL,
	"locality" text NOT NULL,
	"country_code" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"importance" smallint NOT NULL,
	"spellings" text[] NOT NULL,
	"lexemes" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "region_imports" (
	"checksum" text NOT NULL,
	"tile_directory_name" text
);
--> statement-breakpoint
CREATE UNIQUE INDEX "place_words_word_index" ON "place_words" USING btree ("word");--> statement-breakpoint
CREATE INDEX "places_lexemes_index" ON "places" USING gin ("lexemes");