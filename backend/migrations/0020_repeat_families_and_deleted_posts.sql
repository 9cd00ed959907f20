CREATE TABLE "deleted_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL
);
--> statement-breakpoint
DROP INDEX "reports_one_open";--> statement-breakpoint
ALTER TABLE "polls" ADD COLUMN "family_id" uuid;--> statement-breakpoint
ALTER TABLE "deleted_posts" ADD CONSTRAINT "deleted_posts_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deleted_posts_group_id_index" ON "deleted_posts" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "polls_family_id_series_slot_index" ON "polls" USING btree ("family_id","series_slot") WHERE "polls"."family_id" is not null;--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("subject_id","kind","reporter_id") WHERE "reports"."closed_at" is null;--> statement-breakpoint
UPDATE "polls" SET "family_id" = "series_id" WHERE "series_id" IS NOT NULL;
