CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text,
	"display_name" text DEFAULT '' NOT NULL,
	"roles" text[] DEFAULT '{}' NOT NULL,
	"city" text DEFAULT '' NOT NULL,
	"avatar_url" text,
	"sample" boolean DEFAULT false NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_authSubject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"caregiver_id" uuid NOT NULL,
	"service_offer_id" uuid NOT NULL,
	"service" text NOT NULL,
	"price_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"pets" jsonb NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"units" integer NOT NULL,
	"subtotal_cents" bigint NOT NULL,
	"fee_cents" bigint NOT NULL,
	"total_cents" bigint NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"status" text NOT NULL,
	"status_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	"timeline" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"payment_intent_id" uuid,
	"awaited_call_id" uuid,
	"claim_start_at" timestamp (3) with time zone,
	"claim_end_at" timestamp (3) with time zone,
	"cancelled_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"tab" text GENERATED ALWAYS AS (case status when 'draft' then null when 'requested' then 'requests' when 'accepted' then 'upcoming' when 'in_progress' then 'upcoming' else 'past' end) STORED,
	"listed_at" timestamp (3) with time zone GENERATED ALWAYS AS (case when status in ('requested', 'accepted', 'in_progress') then start_at else status_at end) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "change_proposals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"proposed_by" uuid NOT NULL,
	"new_start_at" timestamp (3) with time zone NOT NULL,
	"new_end_at" timestamp (3) with time zone NOT NULL,
	"new_units" integer NOT NULL,
	"new_subtotal_cents" bigint NOT NULL,
	"new_total_cents" bigint NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid,
	"owner_id" uuid NOT NULL,
	"caregiver_id" uuid NOT NULL,
	"rating" integer NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_bookingId_unique" UNIQUE("booking_id")
);
--> statement-breakpoint
CREATE TABLE "caregiver_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"bio" text NOT NULL,
	"experience_years" integer NOT NULL,
	"photo_urls" text[] NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"area_label" text NOT NULL,
	"time_zone" text NOT NULL,
	"service_radius_km" integer NOT NULL,
	"pet_types" text[] NOT NULL,
	"max_weight_kg" numeric(6, 3) NOT NULL,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"published" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payout_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"account_id" text NOT NULL,
	"ready" boolean DEFAULT false NOT NULL,
	CONSTRAINT "payout_accounts_accountId_unique" UNIQUE("account_id")
);
--> statement-breakpoint
CREATE TABLE "service_offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"caregiver_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"price_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"pet_types" text[],
	"max_weight_kg" numeric(6, 3),
	CONSTRAINT "service_offers_caregiverId_kind_unique" UNIQUE("caregiver_id","kind")
);
--> statement-breakpoint
CREATE TABLE "unavailability" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"caregiver_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"booking_id" uuid NOT NULL,
	"source" text NOT NULL,
	"target" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"currency" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_amount_positive" CHECK (amount_cents > 0)
);
--> statement-breakpoint
CREATE TABLE "payment_calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payment_calls_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"booking_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"charge_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"currency" text NOT NULL,
	"instrument" text DEFAULT '' NOT NULL,
	"payee_id" uuid,
	"status" text DEFAULT 'pending' NOT NULL,
	"problem" text,
	"try_after" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pets_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"weight_kg" numeric(6, 3) NOT NULL,
	"birth_year" integer,
	"photo_url" text,
	"care_notes" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"url" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "stand_in_accounts" (
	"id" text PRIMARY KEY NOT NULL,
	"ready" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stand_in_calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"decline" text
);
--> statement-breakpoint
CREATE TABLE "stand_in_charges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reference" uuid NOT NULL,
	"method" text NOT NULL,
	"held_cents" bigint DEFAULT 0 NOT NULL,
	"captured_cents" bigint DEFAULT 0 NOT NULL,
	"refunded_cents" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stand_in_payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reference" uuid NOT NULL,
	"account_id" text NOT NULL,
	"amount_cents" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_caregiver_id_users_id_fk" FOREIGN KEY ("caregiver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_proposals" ADD CONSTRAINT "change_proposals_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_proposals" ADD CONSTRAINT "change_proposals_proposed_by_users_id_fk" FOREIGN KEY ("proposed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_caregiver_id_users_id_fk" FOREIGN KEY ("caregiver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "caregiver_profiles" ADD CONSTRAINT "caregiver_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD CONSTRAINT "payout_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_offers" ADD CONSTRAINT "service_offers_caregiver_id_caregiver_profiles_user_id_fk" FOREIGN KEY ("caregiver_id") REFERENCES "public"."caregiver_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unavailability" ADD CONSTRAINT "unavailability_caregiver_id_caregiver_profiles_user_id_fk" FOREIGN KEY ("caregiver_id") REFERENCES "public"."caregiver_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_calls" ADD CONSTRAINT "payment_calls_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_calls" ADD CONSTRAINT "payment_calls_payee_id_users_id_fk" FOREIGN KEY ("payee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_rows" ADD CONSTRAINT "search_rows_id_caregiver_profiles_user_id_fk" FOREIGN KEY ("id") REFERENCES "public"."caregiver_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "bookings_of_owner" ON "bookings" USING btree ("owner_id","tab","listed_at","id");--> statement-breakpoint
CREATE INDEX "bookings_of_caregiver" ON "bookings" USING btree ("caregiver_id","tab","listed_at","id");--> statement-breakpoint
CREATE INDEX "bookings_due" ON "bookings" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "bookings_claiming" ON "bookings" USING btree ("caregiver_id") WHERE claim_start_at is not null;--> statement-breakpoint
CREATE INDEX "bookings_drafts" ON "bookings" USING btree ("created_at") WHERE status = 'draft';--> statement-breakpoint
CREATE INDEX "change_proposals_booking_id_index" ON "change_proposals" USING btree ("booking_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_pending_change" ON "change_proposals" USING btree ("booking_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "reviews_caregiver_id_created_at_id_index" ON "reviews" USING btree ("caregiver_id","created_at","id");--> statement-breakpoint
CREATE INDEX "unavailability_caregiver_id_end_date_index" ON "unavailability" USING btree ("caregiver_id","end_date");--> statement-breakpoint
CREATE INDEX "ledger_booking_id_index" ON "ledger" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "payment_calls_booking_id_index" ON "payment_calls" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "payment_calls_pending" ON "payment_calls" USING btree ("try_after") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "payment_calls_of_payee" ON "payment_calls" USING btree ("payee_id","seq") WHERE payee_id is not null;--> statement-breakpoint
CREATE INDEX "pets_owner_id_seq_index" ON "pets" USING btree ("owner_id","seq");--> statement-breakpoint
CREATE INDEX "photos_user_id_index" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "stand_in_charges_reference_index" ON "stand_in_charges" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "stand_in_payouts_reference_index" ON "stand_in_payouts" USING btree ("reference");