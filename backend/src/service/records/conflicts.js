// Each field remembers when it was last written, and the later write wins. A tie goes to the later arrival.

// A field that nobody has edited was written when its record was created.
export function timeOfField(record, field) {
  return record.fieldTimes[field] ?? record.createdAt;
}

// Splits changes made at `at` into those that apply and those that a later write has overtaken.
// An overtaken change that agrees with the record is neither: nothing of it is lost.
export function settleConflicts(record, changes, at, fieldGroups = []) {
  const won = {};
  const lost = {};
  for (const [field, value] of Object.entries(changes)) {
    const group = fieldGroups.find((fields) => fields.includes(field)) ?? [field];
    const isOvertaken = group.some((member) => timeOfField(record, member) > at);
    const disagrees = group.some((member) => member in changes && changes[member] !== record[member]);
    if (!isOvertaken) won[field] = value;
    else if (disagrees) lost[field] = value;
  }
  return { won, lost };
}

// The record with these changes, remembered as written at `at`.
export function withChanges(record, changes, at) {
  const fieldTimes = { ...record.fieldTimes };
  for (const field of Object.keys(changes)) fieldTimes[field] = at;
  return { ...record, ...changes, fieldTimes, updatedAt: at > record.updatedAt ? at : record.updatedAt };
}
