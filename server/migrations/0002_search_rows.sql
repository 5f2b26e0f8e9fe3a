CREATE TABLE "search_rows" (
	"id" uuid PRIMARY KEY NOT NULL,
	"band" smallint NOT NULL,
	"lng" real NOT NULL,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL,
	"z" double precision NOT NULL,
	"reach" double precision NOT NULL,
	"refused" bigint NOT NULL,
	"grams_high" bigint NOT NULL,
	"grams_low" bigint NOT NULL,
	"rating_avg" double precision NOT NULL,
	"rating_count" integer NOT NULL,
	"omitted_until" timestamp (3) with time zone,
	"coming_busy" "tstzmultirange",
	"all_busy" "tstzmultirange",
	"card" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "search_rows" ADD CONSTRAINT "search_rows_id_caregiver_profiles_user_id_fk" FOREIGN KEY ("id") REFERENCES "public"."caregiver_profiles"("user_id") ON DELETE cascade ON UPDATE no action;