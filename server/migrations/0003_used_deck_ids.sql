CREATE TABLE "used_deck_ids" (
	"id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
INSERT INTO "used_deck_ids" ("id_hash")
SELECT encode(sha256(convert_to("id"::text, 'UTF8')), 'hex') FROM "decks";
