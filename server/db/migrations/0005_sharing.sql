CREATE TYPE "public"."share_scope" AS ENUM('groups', 'all', 'none');--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"record_id" uuid NOT NULL,
	"connection_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"org_id" uuid NOT NULL,
	"place" bigint NOT NULL,
	"version" bigint,
	"asset_id" uuid,
	"withdrawn_at" timestamp (3) with time zone,
	CONSTRAINT "ledger_entries_record" PRIMARY KEY("record_id","connection_id","kind")
);
--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "from_scope" "share_scope";--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "from_group_ids" uuid[];--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "to_scope" "share_scope";--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "to_group_ids" uuid[];--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "dismissed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ledger_entries_place" ON "ledger_entries" USING btree ("connection_id","org_id","place");--> statement-breakpoint
-- Whoever asked or accepted in release 1.0 agreed to share all.
UPDATE "connections" SET "from_scope" = 'all';--> statement-breakpoint
UPDATE "connections" SET "to_scope" = 'all' WHERE "accepted_at" IS NOT NULL;--> statement-breakpoint
UPDATE "connections" SET "dismissed_at" = now() WHERE "status" = 'declined';--> statement-breakpoint
-- The ledgers start with what release 1.0 sent. What has been deleted since is entered as withdrawn.
WITH "sent" AS (
	SELECT c."id" AS "connection_id", t."org_id", t."id", t."version", t."deleted_at" IS NULL AS "is_live",
		a."id" AS "asset_id", a."version" AS "asset_version",
		t."deleted_at" IS NULL AND a."deleted_at" IS NULL AS "shares_asset"
	FROM "connections" c
	CROSS JOIN LATERAL (VALUES (c."from_org_id", c."from_version"), (c."to_org_id", c."to_version")) AS side("org_id", "accepted_version")
	JOIN "tests" t ON t."org_id" = side."org_id" AND t."merged_into" IS NULL
		AND t."first_version" > side."accepted_version" AND t."created_at" >= c."accepted_at"
	LEFT JOIN "assets" a ON a."id" = t."asset_id" AND a."org_id" = t."org_id"
	WHERE c."status" = 'accepted'
), "entries" AS (
	SELECT "connection_id", "org_id", 'tests' AS "kind", "id",
		CASE WHEN "is_live" THEN "version" END AS "version",
		CASE WHEN "shares_asset" THEN "asset_id" END AS "asset_id"
	FROM "sent"
	UNION ALL
	SELECT "connection_id", "org_id", 'assets', "asset_id", max("asset_version") FILTER (WHERE "shares_asset"), NULL
	FROM "sent" WHERE "asset_id" IS NOT NULL
	GROUP BY "connection_id", "org_id", "asset_id"
)
INSERT INTO "ledger_entries" ("record_id", "connection_id", "kind", "org_id", "place", "version", "asset_id", "withdrawn_at")
SELECT "id", "connection_id", "kind", "org_id",
	row_number() OVER (PARTITION BY "connection_id", "org_id" ORDER BY "kind", "version"),
	"version", "asset_id", CASE WHEN "version" IS NULL THEN now() END
FROM "entries";
