ALTER TABLE "reports" DROP CONSTRAINT "reports_reporterId_targetId_unique";--> statement-breakpoint
ALTER TABLE "card_tombstones" DROP CONSTRAINT "card_tombstones_pkey";--> statement-breakpoint
ALTER TABLE "card_tombstones" ADD CONSTRAINT "card_tombstones_deck_id_card_id_pk" PRIMARY KEY("deck_id","card_id");--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_target" UNIQUE("reporter_id","target_kind","target_id");