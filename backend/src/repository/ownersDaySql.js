// The day on which a time falls for a record's owner, who must be joined as "users".
export function ownersDayOf(timeSql) {
  return `(${timeSql} at time zone users."timeZone")::date`;
}

// This also needs a :now binding.
export const OWNERS_TODAY_SQL = ownersDayOf("cast(:now as timestamptz)");
