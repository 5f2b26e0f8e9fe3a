CREATE INDEX search_rows_by_place ON search_rows (band, lng)
  INCLUDE (x, y, z, reach, refused, grams_high, grams_low, rating_avg, id, rating_count,
    omitted_until, coming_busy);
--> statement-breakpoint
-- A search reads only the index while the table's pages are marked all-visible, so vacuum early.
ALTER TABLE search_rows SET (
  autovacuum_vacuum_scale_factor = 0.002,
  autovacuum_vacuum_insert_scale_factor = 0.002
);
