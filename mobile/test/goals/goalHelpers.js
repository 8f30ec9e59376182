// Oldest first.
export async function goalsOf(person) {
  const { body } = await person.get(`/goals?ownerId=${person.id}`);
  return body.items.reverse();
}
