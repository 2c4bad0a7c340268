const COPY_PICKUP_SQL = `
  WITH original AS (SELECT * FROM pickups WHERE id = $1),
  copied_scans AS (
    INSERT INTO scans
    SELECT copy.*
    FROM original, scans, generate_series(1, $2) AS day_count,
      jsonb_populate_record(scans, jsonb_build_object(
        'id', gen_random_uuid(),
        'scanned_at', scans.scanned_at - day_count * interval '1 day')) AS copy
    WHERE scans.id = original.scan_id
    RETURNING id, scanned_at
  )
  INSERT INTO pickups
  SELECT copy.*
  FROM pickups, copied_scans,
    jsonb_populate_record(pickups, jsonb_build_object(
      'id', gen_random_uuid(),
      'scan_id', copied_scans.id,
      'recorded_at', copied_scans.scanned_at)) AS copy
  WHERE pickups.id = $1`;

/** Repeats a pickup on each of the previous `dayCount` days, which the API cannot do. */
export function copyPickup(backend, pickup, dayCount) {
  return backend.queryDatabase(COPY_PICKUP_SQL, [pickup.id, dayCount]);
}
