CREATE TABLE "devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"syncs_calendar" boolean DEFAULT false NOT NULL,
	"reminders" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mail_recipients" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"unsubscribe_token" text NOT NULL,
	"topics_off" text[] DEFAULT '{}' NOT NULL,
	"refused" boolean DEFAULT false NOT NULL,
	"held_until" timestamp (3) with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"digest_sent_at" timestamp (3) with time zone,
	CONSTRAINT "mail_recipients_token_unique" UNIQUE("unsubscribe_token")
);
--> statement-breakpoint
CREATE TABLE "poll_views" (
	"poll_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "poll_views_poll_id_user_id_pk" PRIMARY KEY("poll_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "event_reminders" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "meetup_reminders" (
	"poll_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"minutes" integer[] NOT NULL,
	CONSTRAINT "meetup_reminders_poll_id_user_id_pk" PRIMARY KEY("poll_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "notification_batches" ADD COLUMN "revision" integer;--> statement-breakpoint
ALTER TABLE "notification_batches" ADD COLUMN "event_id" uuid;--> statement-breakpoint
ALTER TABLE "notification_batches" ADD COLUMN "occurrence" json;--> statement-breakpoint
ALTER TABLE "notification_batches" ADD COLUMN "mail_topic" text DEFAULT 'digest' NOT NULL;--> statement-breakpoint
ALTER TABLE "notification_batches" ADD COLUMN "mail_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "polls" ADD COLUMN "reminders_due_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "zone" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "date_locale" text;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_recipients" ADD CONSTRAINT "mail_recipients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "poll_views" ADD CONSTRAINT "poll_views_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "poll_views" ADD CONSTRAINT "poll_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_reminders" ADD CONSTRAINT "event_reminders_event_id_personal_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."personal_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetup_reminders" ADD CONSTRAINT "meetup_reminders_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetup_reminders" ADD CONSTRAINT "meetup_reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "poll_views_user_id_index" ON "poll_views" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "event_reminders_due_at_index" ON "event_reminders" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "meetup_reminders_user_id_index" ON "meetup_reminders" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "notification_batches" ADD CONSTRAINT "notification_batches_event_id_personal_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."personal_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notification_batches_mail_at_index" ON "notification_batches" USING btree ("mail_at") WHERE "notification_batches"."mail_at" is not null;--> statement-breakpoint
CREATE INDEX "notification_batches_unmailed" ON "notification_batches" USING btree ("recipient_id") WHERE "notification_batches"."mail_at" is not null;--> statement-breakpoint
CREATE INDEX "notification_batches_event_id_index" ON "notification_batches" USING btree ("event_id") WHERE "notification_batches"."event_id" is not null;--> statement-breakpoint
CREATE INDEX "polls_reminders_due_at_index" ON "polls" USING btree ("reminders_due_at") WHERE "polls"."reminders_due_at" is not null;--> statement-breakpoint
-- Reminders start now, and existing notifications have no mail_at, so an upgrade mails nothing old.
UPDATE "polls" SET "reminders_due_at" = now()
WHERE "state" = 'confirmed' AND "confirmed_start" > now() - interval '32 days';--> statement-breakpoint
INSERT INTO "event_reminders" ("event_id", "due_at")
SELECT "id", now() FROM "personal_events"
WHERE "reach_to" > extract(epoch FROM now()) * 1000 AND ("reminder_min" IS NOT NULL OR "id" IN (
	SELECT "event_id" FROM "event_exceptions" WHERE "changes" ->> 'reminderMin' IS NOT NULL));--> statement-breakpoint
-- Until an app reports its zone, the one that most of a user's events are in stands for it.
UPDATE "users" SET "zone" = usual."zone" FROM (
	SELECT "user_id", mode() WITHIN GROUP (ORDER BY "zone") AS "zone" FROM "personal_events"
	WHERE "zone" <> 'UTC' GROUP BY "user_id") usual
WHERE usual."user_id" = "users"."id";
