ALTER TABLE "users" ADD COLUMN "sent_message_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "users" SET "sent_message_count" = "sent"."message_count"
FROM (SELECT "sender_id", count(*) AS "message_count" FROM "messages" GROUP BY "sender_id") AS "sent"
WHERE "users"."id" = "sent"."sender_id";
