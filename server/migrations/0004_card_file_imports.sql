CREATE TABLE "card_file_imports" (
	"deck_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "card_file_imports_deck_id_id_pk" PRIMARY KEY("deck_id","id")
);
--> statement-breakpoint
ALTER TABLE "card_file_imports" ADD CONSTRAINT "card_file_imports_deck_id_decks_id_fk" FOREIGN KEY ("deck_id") REFERENCES "public"."decks"("id") ON DELETE cascade ON UPDATE no action;