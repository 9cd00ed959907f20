CREATE TABLE "comment_reads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_photo_id" uuid,
	"flash_photo_id" uuid,
	"user_id" uuid NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "notification_batches_deliver_at_index";--> statement-breakpoint
ALTER TABLE "flash_photos" ADD COLUMN "sort_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notification_batches" ADD COLUMN "pushed_up_to" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "comment_reads" ADD CONSTRAINT "comment_reads_post_photo_id_post_photos_id_fk" FOREIGN KEY ("post_photo_id") REFERENCES "public"."post_photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comment_reads" ADD CONSTRAINT "comment_reads_flash_photo_id_flash_photos_id_fk" FOREIGN KEY ("flash_photo_id") REFERENCES "public"."flash_photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comment_reads" ADD CONSTRAINT "comment_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "comment_reads_post_photo_id_user_id_index" ON "comment_reads" USING btree ("post_photo_id","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "comment_reads_flash_photo_id_user_id_index" ON "comment_reads" USING btree ("flash_photo_id","user_id");--> statement-breakpoint
CREATE INDEX "comment_reads_user_id_index" ON "comment_reads" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "flash_photos_group_order" ON "flash_photos" USING btree ("group_id",coalesce("sort_at", "created_at"),"id");--> statement-breakpoint
CREATE INDEX "flash_photos_uploader_order" ON "flash_photos" USING btree ("uploader_profile_id",coalesce("sort_at", "created_at"),"id");--> statement-breakpoint
CREATE INDEX "notification_batches_group_id_deliver_at_index" ON "notification_batches" USING btree ("group_id","deliver_at") WHERE not "notification_batches"."sent";--> statement-breakpoint
-- Whoever switched photo comments off meant those on flash photos too.
INSERT INTO "notification_kinds_off" ("user_id", "kind") SELECT "user_id", 'flashComments' FROM "notification_kinds_off" WHERE "kind" = 'comments';
