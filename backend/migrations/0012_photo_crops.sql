ALTER TABLE "post_photos" ADD COLUMN "crop" json;--> statement-breakpoint
ALTER TABLE "post_photos" ADD COLUMN "turn" integer;