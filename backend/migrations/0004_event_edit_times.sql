DROP INDEX "event_exceptions_event_id_reach_to_index";--> statement-breakpoint
ALTER TABLE "event_edits" ALTER COLUMN "edit" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "personal_events" ADD COLUMN "edited_at" bigint;--> statement-breakpoint
CREATE INDEX "event_exceptions_event_id_reach_to_reach_from_index" ON "event_exceptions" USING btree ("event_id","reach_to","reach_from");--> statement-breakpoint
ALTER TABLE "event_deletions" DROP COLUMN "request_key";--> statement-breakpoint
ALTER TABLE "event_deletions" DROP COLUMN "is_undone";--> statement-breakpoint
UPDATE "personal_events" SET "edited_at" = (extract(epoch from now()) * 1000)::bigint;
