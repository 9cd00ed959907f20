CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"reply" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_hash_pk" PRIMARY KEY("user_id","key_hash")
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "colour_index" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "idempotency_keys_expires_at_index" ON "idempotency_keys" USING btree ("expires_at");--> statement-breakpoint
UPDATE "profiles" SET "colour_index" = "people"."place"
FROM (
	SELECT "group_id", "user_id", row_number() OVER (PARTITION BY "group_id" ORDER BY min("created_at"), "user_id") - 1 AS "place"
	FROM "profiles" GROUP BY "group_id", "user_id"
) AS "people"
WHERE "people"."group_id" = "profiles"."group_id" AND "people"."user_id" = "profiles"."user_id";
