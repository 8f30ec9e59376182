// Few enough that the server answers other requests between two batches without a delay that anyone would notice.
const ROWS_PER_BATCH = 500;

export function* inBatches(rows) {
  for (let start = 0; start < rows.length; start += ROWS_PER_BATCH) yield rows.slice(start, start + ROWS_PER_BATCH);
}
