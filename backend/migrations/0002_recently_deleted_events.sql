CREATE TABLE "event_edits" (
	"user_id" uuid NOT NULL,
	"series_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"edit" jsonb,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "event_edits_user_id_series_id_pk" PRIMARY KEY("user_id","series_id")
);
--> statement-breakpoint
DROP INDEX "event_deletions_user_id_index";--> statement-breakpoint
ALTER TABLE "event_deletions" ADD COLUMN "request_key" text;--> statement-breakpoint
ALTER TABLE "event_deletions" ADD COLUMN "is_undone" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "event_deletions" ADD COLUMN "deleted_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "event_deletions" SET "deleted_at" = "expires_at" - interval '1 hour', "expires_at" = "expires_at" + interval '719 hours';--> statement-breakpoint
ALTER TABLE "event_deletions" ALTER COLUMN "deleted_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "event_edits" ADD CONSTRAINT "event_edits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "event_edits_expires_at_index" ON "event_edits" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "event_deletions_user_id_deleted_at_id_index" ON "event_deletions" USING btree ("user_id","deleted_at","id");--> statement-breakpoint
CREATE INDEX "event_exceptions_with_reminder" ON "event_exceptions" USING btree ("event_id") WHERE changes ->> 'reminderMin' is not null;