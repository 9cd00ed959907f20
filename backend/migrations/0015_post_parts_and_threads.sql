ALTER TABLE "photo_comments" DROP CONSTRAINT "photo_comments_one_photo";--> statement-breakpoint
DROP INDEX "photo_comments_post_id_index";--> statement-breakpoint
ALTER TABLE "comment_reads" ADD COLUMN "post_id" uuid;--> statement-breakpoint
-- The index of words also takes the row versions that this transaction replaces, so even those need a group.
ALTER TABLE "photo_comments" ADD COLUMN "group_id" uuid DEFAULT '00000000-0000-0000-0000-000000000000';--> statement-breakpoint
ALTER TABLE "photo_comments" ALTER COLUMN "group_id" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "photo_comments" ADD COLUMN "search_words" "tsvector" DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "part_of" uuid;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "closed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "pinned" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "comment_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "heart_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "part_photo_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "part_cover" json;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "part_profile_ids" uuid[];--> statement-breakpoint
ALTER TABLE "comment_reads" ADD CONSTRAINT "comment_reads_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_part_of_posts_id_fk" FOREIGN KEY ("part_of") REFERENCES "public"."posts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "comment_reads_post_id_user_id_index" ON "comment_reads" USING btree ("post_id","user_id");--> statement-breakpoint
-- The index of words cannot take a row without a group.
UPDATE photo_comments SET group_id = posts.group_id, search_words = array_to_tsvector(array[' stale'])
FROM posts WHERE posts.id = photo_comments.post_id;
--> statement-breakpoint
UPDATE photo_comments SET group_id = flash_photos.group_id
FROM flash_photos WHERE flash_photos.id = photo_comments.flash_photo_id;
--> statement-breakpoint
CREATE INDEX "photo_comments_post_id_created_at_id_index" ON "photo_comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "photo_comments_group_id_created_at_id_index" ON "photo_comments" USING btree ("group_id","created_at","id");--> statement-breakpoint
CREATE INDEX "photo_comments_by_words" ON "photo_comments" USING gin (("search_words" || array_to_tsvector(array[(' ' || "group_id"::text || extract(year from "created_at" at time zone 'UTC')::int::text)])));--> statement-breakpoint
CREATE INDEX "posts_parts" ON "posts" USING btree ("part_of","created_at","id") WHERE "posts"."part_of" is not null;--> statement-breakpoint
CREATE INDEX "posts_parts_by_author" ON "posts" USING btree ("group_id","author_profile_id") WHERE "posts"."part_of" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "posts_one_pinned" ON "posts" USING btree ("group_id") WHERE "posts"."pinned";--> statement-breakpoint
ALTER TABLE "photo_comments" ADD CONSTRAINT "photo_comments_one_subject" CHECK (num_nonnulls("photo_comments"."post_id", "photo_comments"."flash_photo_id") = 1);--> statement-breakpoint
-- What a post's card says of its comments and parts. The lock comes first, in a statement of its own,
-- so that the count sees whatever was committed during the wait.
CREATE FUNCTION recount_posts(ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM posts WHERE id = ANY(ids) ORDER BY id FOR NO KEY UPDATE;
  UPDATE posts SET
    comment_count = (
      SELECT count(*) FROM photo_comments
      WHERE post_id = ANY(posts.id || array(SELECT id FROM posts part WHERE part_of = posts.id))),
    part_photo_count = (SELECT coalesce(sum(photo_count), 0) FROM posts part WHERE part_of = posts.id),
    part_cover = (
      SELECT cover FROM posts part WHERE part_of = posts.id AND photo_count > 0 ORDER BY created_at, id LIMIT 1),
    part_profile_ids = nullif(array(
      SELECT author_profile_id FROM posts part WHERE part_of = posts.id
      GROUP BY author_profile_id ORDER BY min(created_at)), '{}')
  WHERE id = ANY(ids);
END $$;
--> statement-breakpoint
CREATE FUNCTION recount_posts_of_rows() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  ids uuid[] := array(
    SELECT coalesce(part_of, id) FROM posts WHERE id = ANY(array(SELECT DISTINCT post_id FROM changed)));
BEGIN
  IF ids <> '{}' THEN PERFORM recount_posts(ids); END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION recount_post_of_part() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM recount_posts(array[OLD.part_of, coalesce(NEW.part_of, NEW.id)]);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER photo_comments_added AFTER INSERT ON photo_comments
REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION recount_posts_of_rows();
--> statement-breakpoint
CREATE TRIGGER photo_comments_deleted AFTER DELETE ON photo_comments
REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION recount_posts_of_rows();
--> statement-breakpoint
CREATE FUNCTION count_heart() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET heart_count = heart_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER post_hearts_changed AFTER INSERT OR DELETE ON post_hearts FOR EACH ROW EXECUTE FUNCTION count_heart();
--> statement-breakpoint
CREATE TRIGGER posts_part_added AFTER INSERT ON posts
FOR EACH ROW WHEN (NEW.part_of IS NOT NULL) EXECUTE FUNCTION recount_post_of_part();
--> statement-breakpoint
CREATE TRIGGER posts_part_changed AFTER DELETE OR UPDATE OF part_of, author_profile_id, photo_count, cover ON posts
FOR EACH ROW WHEN (OLD.part_of IS NOT NULL) EXECUTE FUNCTION recount_post_of_part();
--> statement-breakpoint
UPDATE posts SET comment_count = counted.comments, heart_count = counted.hearts
FROM (
  SELECT post_id, sum(comments) AS comments, sum(hearts) AS hearts FROM (
    SELECT post_id, 1 AS comments, 0 AS hearts FROM photo_comments UNION ALL SELECT post_id, 0, 1 FROM post_hearts
  ) reaction GROUP BY post_id
) counted WHERE posts.id = counted.post_id;
--> statement-breakpoint
-- Whoever switched off new posts or comments would not want their new neighbours.
INSERT INTO notification_kinds_off (user_id, kind)
SELECT user_id, CASE kind WHEN 'newPost' THEN 'newPart' ELSE 'hearts' END
FROM notification_kinds_off WHERE kind IN ('newPost', 'comments');
