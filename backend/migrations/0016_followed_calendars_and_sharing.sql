CREATE TABLE "calendar_follows" (
	"id" uuid PRIMARY KEY NOT NULL,
	"url" text NOT NULL,
	"zone" text NOT NULL,
	"digest" text NOT NULL,
	"skipped" integer DEFAULT 0 NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	"problem" text,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "phone_busy_times" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"spans" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "calendar_subscriptions" ADD COLUMN "includes_personal" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "personal_events" ADD COLUMN "superseded_by" uuid;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "shares_free_times" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "shares_birthday" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "suspended_memberships" ADD COLUMN "shares_free_times" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "suspended_memberships" ADD COLUMN "shares_birthday" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "birthday" text;--> statement-breakpoint
ALTER TABLE "calendar_follows" ADD CONSTRAINT "calendar_follows_id_calendar_imports_id_fk" FOREIGN KEY ("id") REFERENCES "public"."calendar_imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phone_busy_times" ADD CONSTRAINT "phone_busy_times_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phone_busy_times" ADD CONSTRAINT "phone_busy_times_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "calendar_follows_due_at_index" ON "calendar_follows" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "phone_busy_times_user_id_index" ON "phone_busy_times" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "personal_events" ADD CONSTRAINT "personal_events_superseded_by_calendar_follows_id_fk" FOREIGN KEY ("superseded_by") REFERENCES "public"."calendar_follows"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "personal_events_superseded_by_index" ON "personal_events" USING btree ("superseded_by") WHERE superseded_by is not null;