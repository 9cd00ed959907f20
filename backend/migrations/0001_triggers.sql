-- However a media row goes, its files are listed for removal in the same transaction.
CREATE FUNCTION discard_media_files() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO discarded_files (storage_key) SELECT storage_key FROM gone ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER media_discard_files AFTER DELETE ON media
REFERENCING OLD TABLE AS gone FOR EACH STATEMENT EXECUTE FUNCTION discard_media_files();
