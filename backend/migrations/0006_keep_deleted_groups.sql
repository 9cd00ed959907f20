CREATE TABLE "suspended_memberships" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"first_profile_id" uuid NOT NULL,
	"active_profile_id" uuid NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "suspended_memberships_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "groups" ALTER COLUMN "owner_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "notification_batches" ALTER COLUMN "group_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "purge_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notification_batches" ADD COLUMN "deleted_group" json;--> statement-breakpoint
ALTER TABLE "suspended_memberships" ADD CONSTRAINT "suspended_memberships_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspended_memberships" ADD CONSTRAINT "suspended_memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspended_memberships" ADD CONSTRAINT "suspended_memberships_first_profile_id_profiles_id_fk" FOREIGN KEY ("first_profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspended_memberships" ADD CONSTRAINT "suspended_memberships_active_profile_id_profiles_id_fk" FOREIGN KEY ("active_profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "suspended_memberships_user_id_index" ON "suspended_memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "suspended_memberships_first_profile_id_index" ON "suspended_memberships" USING btree ("first_profile_id");--> statement-breakpoint
CREATE INDEX "suspended_memberships_active_profile_id_index" ON "suspended_memberships" USING btree ("active_profile_id");--> statement-breakpoint
CREATE INDEX "groups_purge_at_index" ON "groups" USING btree ("purge_at") WHERE "groups"."purge_at" is not null;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owned_unless_deleted" CHECK ("groups"."owner_id" is not null or "groups"."purge_at" is not null);