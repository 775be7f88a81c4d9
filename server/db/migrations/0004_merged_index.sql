CREATE INDEX "assets_merged" ON "assets" USING btree ("id") WHERE "assets"."merged_into" is not null;--> statement-breakpoint
CREATE INDEX "groups_merged" ON "groups" USING btree ("id") WHERE "groups"."merged_into" is not null;--> statement-breakpoint
CREATE INDEX "tests_merged" ON "tests" USING btree ("id") WHERE "tests"."merged_into" is not null;