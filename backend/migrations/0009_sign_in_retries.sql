ALTER TABLE "sign_in_links" ADD COLUMN "retry_key_hash" text;--> statement-breakpoint
ALTER TABLE "sign_in_links" ADD COLUMN "session_hash" text;--> statement-breakpoint
ALTER TABLE "sign_in_links" ADD CONSTRAINT "sign_in_links_session_hash_sessions_token_hash_fk" FOREIGN KEY ("session_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_in_links_session_hash_index" ON "sign_in_links" USING btree ("session_hash");