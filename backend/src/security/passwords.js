import bcrypt from "bcrypt";

export function hashPassword(settings, password) {
  return bcrypt.hash(password, settings.bcryptCost);
}

// With no hash to compare, it does the same work, so that the time taken doesn't tell whether an account exists.
export async function isRightPassword(settings, password, passwordHash) {
  if (passwordHash) return bcrypt.compare(password, passwordHash);
  await hashPassword(settings, password);
  return false;
}
