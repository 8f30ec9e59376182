export function namedOption({ id, name }) {
  return { value: id, label: name };
}

export function personOption(user) {
  return { ...namedOption(user), detail: user.active ? undefined : "Deactivated" };
}

// For stages or activity types. An archived one is offered only while it is the chosen one.
export function offeredOptions(entries, chosenId) {
  return entries.filter((entry) => !entry.archived || entry.id === chosenId).map(namedOption);
}
