CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE bookings ADD CONSTRAINT bookings_never_overlap
  EXCLUDE USING gist (caregiver_id WITH =, tstzrange(start_at, end_at) WITH &&)
  WHERE (status IN ('accepted', 'in_progress'));
--> statement-breakpoint
CREATE INDEX search_rows_by_place ON search_rows (band, lng)
  INCLUDE (x, y, z, reach, refused, grams_high, grams_low, rating_avg, id, rating_count,
    omitted_until, coming_busy);
--> statement-breakpoint
-- A search reads only the index while the table's pages are marked all-visible, so vacuum early.
ALTER TABLE search_rows SET (
  autovacuum_vacuum_scale_factor = 0.002,
  autovacuum_vacuum_insert_scale_factor = 0.002
);

--> statement-breakpoint
CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The ledger is append-only.';
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_is_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
