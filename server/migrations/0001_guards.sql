CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE bookings ADD CONSTRAINT bookings_never_overlap
  EXCLUDE USING gist (caregiver_id WITH =, tstzrange(start_at, end_at) WITH &&)
  WHERE (status IN ('accepted', 'in_progress'));
