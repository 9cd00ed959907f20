DROP INDEX "reports_one_open";--> statement-breakpoint
ALTER TABLE "polls" ADD COLUMN "family_id" uuid;--> statement-breakpoint
CREATE INDEX "polls_family_id_series_slot_index" ON "polls" USING btree ("family_id","series_slot") WHERE "polls"."family_id" is not null;--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("subject_id","kind","reporter_id") WHERE "reports"."closed_at" is null;--> statement-breakpoint
UPDATE "polls" SET "family_id" = "series_id" WHERE "series_id" IS NOT NULL;
