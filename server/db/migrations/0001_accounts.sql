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
ALTER TABLE "sessions" DROP COLUMN "member_removed_at";