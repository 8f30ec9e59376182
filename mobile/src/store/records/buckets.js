// A collection is split into up to 256 buckets by the end of each id: { "3f": { [id]: record } }.
// An edit then copies, and stores, one small bucket instead of every record.

function bucketNameOf(id) {
  return id.slice(-2);
}

export function findInBuckets(buckets, id) {
  return buckets[bucketNameOf(id)]?.[id];
}

export function listBuckets(buckets) {
  return [].concat(...Object.values(buckets).map(Object.values));
}

// Gives new buckets without `removedIds` and with `records`. Untouched buckets stay the same objects.
export function changeBuckets(buckets, records, removedIds) {
  if (records.length === 0 && removedIds.length === 0) return buckets;

  const copies = {};
  const copyFor = (id) => (copies[bucketNameOf(id)] ??= { ...buckets[bucketNameOf(id)] });
  for (const id of removedIds) delete copyFor(id)[id];
  for (const record of records) copyFor(record.id)[record.id] = record;
  return { ...buckets, ...copies };
}
