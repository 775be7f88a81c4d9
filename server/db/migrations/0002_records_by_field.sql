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
UPDATE "tests" SET "deleted_at" = "updated_at" WHERE "deleted_at" > "updated_at";
