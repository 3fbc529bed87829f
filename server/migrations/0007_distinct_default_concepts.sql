-- Gives a distinct concept to cards that share one only because their prompts have the same first
-- 60 characters. Each gets a new version, so that phones pull it. A concept has at most 120 UTF-16
-- code units, and a character beyond U+FFFF takes two. The hash need not equal the server's own.
WITH "defaulted" AS (
	SELECT "id", "deck_id", min("prompt") OVER "shared" <> max("prompt") OVER "shared" AS "is_shared"
	FROM "cards" WHERE rtrim("concept") = rtrim(left("prompt", 60))
	WINDOW "shared" AS (PARTITION BY "deck_id", rtrim("concept"))
), "renamed" AS (
	SELECT "id", "deck_id", row_number() OVER (PARTITION BY "deck_id" ORDER BY "id") AS "ordinal"
	FROM "defaulted" WHERE "is_shared"
), "reserved" AS (
	UPDATE "decks" SET "version" = "version" + "renamed_count"
	FROM (SELECT "deck_id", count(*) AS "renamed_count" FROM "renamed" GROUP BY "deck_id") AS "counts"
	WHERE "id" = "deck_id"
	RETURNING "deck_id", "version" - "renamed_count" AS "previous_version"
)
UPDATE "cards" SET
	"version" = "previous_version" + "ordinal",
	"concept" = CASE
		WHEN char_length("prompt") + regexp_count("prompt", '[\U00010000-\U0010FFFF]') <= 120 THEN "prompt"
		ELSE left("prompt", 54) || '… #' || left(md5("prompt"), 8)
	END
FROM "renamed" JOIN "reserved" USING ("deck_id")
WHERE "cards"."id" = "renamed"."id";
