-- A part may be detached during the wait for its post's lock, so the rows' posts are looked up again after it.
CREATE OR REPLACE FUNCTION recount_posts_of_rows() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  written uuid[] := array(SELECT DISTINCT post_id FROM changed);
  counted uuid[] := '{}';
  ids uuid[];
BEGIN
  LOOP
    ids := array(SELECT coalesce(part_of, id) FROM posts WHERE id = ANY(written));
    EXIT WHEN ids <@ counted;
    PERFORM recount_posts(ids);
    counted := ids;
  END LOOP;
  RETURN NULL;
END $$;
