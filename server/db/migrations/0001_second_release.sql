CREATE TABLE "ended_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "phone_id" text;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "changed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "brought_from" uuid;--> statement-breakpoint
INSERT INTO "ended_sessions" SELECT "token_hash", 'member_removed' FROM "sessions" WHERE "member_removed_at" IS NOT NULL;--> statement-breakpoint
DELETE FROM "sessions" WHERE "member_removed_at" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "member_removed_at";--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamps" jsonb,
	"claimed" text,
	"deleted_at" timestamp (3) with time zone,
	"restored_at" timestamp (3) with time zone,
	"merged_into" uuid,
	"purge_at" timestamp (3) with time zone,
	"replaced" jsonb,
	"name" text,
	"email" text,
	"test_interval_days" integer
);
--> statement-breakpoint
DROP INDEX "tests_reading";--> statement-breakpoint
ALTER TABLE "organizations" ADD COLUMN "first_epoch" uuid;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "stamps" jsonb;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "claimed" text;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "restored_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "merged_into" uuid;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "replaced" jsonb;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "moved_from" uuid;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "battery_labels" text[];--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "plate" text;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "serial" text;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "customer_name" text;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "customer_phone" text;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "test_interval_days" integer;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "declined_test_ids" uuid[];--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "archived_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "assets" ADD COLUMN "linked_asset_ids" uuid[];--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "stamps" jsonb;--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "claimed" text;--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "restored_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "moved_from" uuid;--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "dated_by" text;--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "battery_serial" text;--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "fitted_on" date;--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "warranty_months" integer;--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "job_number" text;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "groups_version" ON "groups" USING btree ("org_id","version");--> statement-breakpoint
CREATE INDEX "groups_purge" ON "groups" USING btree ("purge_at") WHERE "groups"."purge_at" is not null;--> statement-breakpoint
CREATE INDEX "assets_vin" ON "assets" USING btree ("vin") WHERE "assets"."vin" is not null;--> statement-breakpoint
CREATE INDEX "assets_group" ON "assets" USING btree ("group_id") WHERE "assets"."group_id" is not null;--> statement-breakpoint
CREATE INDEX "tests_tester_minute" ON "tests" USING btree ("org_id",(left(split_part("raw_code", '|t=', 2), 16) collate "C"));--> statement-breakpoint
UPDATE "organizations" SET "first_epoch" = "epoch";--> statement-breakpoint
-- A stamp in the future would outrank every edit and restore until that day came.
UPDATE "assets" SET "updated_at" = now() WHERE "updated_at" > now();--> statement-breakpoint
UPDATE "assets" SET "deleted_at" = "updated_at" WHERE "deleted_at" > "updated_at";--> statement-breakpoint
UPDATE "tests" SET "updated_at" = now() WHERE "updated_at" > now();--> statement-breakpoint
UPDATE "tests" SET "deleted_at" = "updated_at" WHERE "deleted_at" > "updated_at";--> statement-breakpoint
ALTER TABLE "tests" DROP COLUMN "reading_hash";--> statement-breakpoint
CREATE INDEX "assets_merged" ON "assets" USING btree ("id") WHERE "assets"."merged_into" is not null;--> statement-breakpoint
CREATE INDEX "groups_merged" ON "groups" USING btree ("id") WHERE "groups"."merged_into" is not null;--> statement-breakpoint
CREATE INDEX "tests_merged" ON "tests" USING btree ("id") WHERE "tests"."merged_into" is not null;--> statement-breakpoint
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
FROM "entries";--> statement-breakpoint
CREATE TABLE "digests" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"frequency" text NOT NULL,
	"locale" text NOT NULL,
	"time_zone" text NOT NULL,
	"due_at" timestamp (3) with time zone,
	"held_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "logos" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"media_type" text NOT NULL,
	"base64" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "organizations" ADD COLUMN "logo_version" uuid;--> statement-breakpoint
ALTER TABLE "digests" ADD CONSTRAINT "digests_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logos" ADD CONSTRAINT "logos_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "digests_due" ON "digests" USING btree ("due_at");
