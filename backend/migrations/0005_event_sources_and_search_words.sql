CREATE TABLE "event_sources" (
	"user_id" uuid NOT NULL,
	"uid" text NOT NULL,
	"series_id" uuid,
	"hash" text,
	"match_key" text,
	"version" jsonb,
	"imported_at" bigint NOT NULL,
	CONSTRAINT "event_sources_user_id_uid_pk" PRIMARY KEY("user_id","uid")
);
--> statement-breakpoint
ALTER TABLE "event_sources" ADD CONSTRAINT "event_sources_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "event_sources_match_key_user_id_index" ON "event_sources" USING btree ("match_key","user_id");--> statement-breakpoint
INSERT INTO event_sources (user_id, uid, series_id, hash, imported_at)
SELECT user_id, uid, coalesce(family_id, id), source_hash, 0 FROM personal_events;--> statement-breakpoint
ALTER TABLE "personal_events" DROP COLUMN "source_hash";--> statement-breakpoint
-- Thai, Lao, Burmese, Khmer and katakana are now indexed differently. The server builds marked rows' words again as it starts.
UPDATE chat_messages SET search_words = search_words || array_to_tsvector(array[' stale'])
WHERE search_words::text ~ '[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u30A1-\u30FE]';--> statement-breakpoint
UPDATE polls SET search_words = search_words || array_to_tsvector(array[' stale'])
WHERE search_words::text ~ '[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u30A1-\u30FE]';--> statement-breakpoint
UPDATE posts SET search_words = search_words || array_to_tsvector(array[' stale'])
WHERE search_words::text ~ '[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u30A1-\u30FE]';
