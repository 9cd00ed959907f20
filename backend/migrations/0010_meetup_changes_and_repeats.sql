CREATE TABLE "attendance" (
	"poll_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"answer" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attendance_poll_id_user_id_pk" PRIMARY KEY("poll_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "meetup_series" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"creator_profile_id" uuid,
	"title" text NOT NULL,
	"note" text NOT NULL,
	"place" text NOT NULL,
	"all_day" boolean NOT NULL,
	"repeat" json NOT NULL,
	"recurrence" json NOT NULL,
	"last_slot" bigint NOT NULL,
	"due_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "event" json;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "members_settle" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notification_batches" ADD COLUMN "changes" json;--> statement-breakpoint
ALTER TABLE "poll_options" ADD COLUMN "day" date;--> statement-breakpoint
ALTER TABLE "poll_options" ADD COLUMN "days" integer;--> statement-breakpoint
ALTER TABLE "poll_options" ADD COLUMN "asked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "polls" ADD COLUMN "note" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "polls" ADD COLUMN "zone" text;--> statement-breakpoint
ALTER TABLE "polls" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "polls" ADD COLUMN "field_edits" json DEFAULT '{}'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "polls" ADD COLUMN "reminded_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "polls" ADD COLUMN "series_id" uuid;--> statement-breakpoint
ALTER TABLE "polls" ADD COLUMN "series_slot" bigint;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetup_series" ADD CONSTRAINT "meetup_series_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetup_series" ADD CONSTRAINT "meetup_series_creator_profile_id_profiles_id_fk" FOREIGN KEY ("creator_profile_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attendance_user_id_index" ON "attendance" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "meetup_series_group_id_index" ON "meetup_series" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "meetup_series_creator_profile_id_index" ON "meetup_series" USING btree ("creator_profile_id");--> statement-breakpoint
CREATE INDEX "meetup_series_due_at_index" ON "meetup_series" USING btree ("due_at");--> statement-breakpoint
ALTER TABLE "polls" ADD CONSTRAINT "polls_series_id_meetup_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."meetup_series"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "polls_by_date" ON "polls" USING btree ("group_id",coalesce("confirmed_start", "created_at"),"id");--> statement-breakpoint
CREATE UNIQUE INDEX "polls_once_per_slot" ON "polls" USING btree ("series_id","series_slot") WHERE "polls"."series_id" is not null;--> statement-breakpoint
INSERT INTO "attendance" ("poll_id", "user_id", "answer", "updated_at")
SELECT "votes"."poll_id", "votes"."user_id", "votes"."answer", "votes"."updated_at"
FROM "votes" JOIN "polls" ON "polls"."id" = "votes"."poll_id" AND "polls"."confirmed_option_id" = "votes"."option_id";
