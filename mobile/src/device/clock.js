export function now() {
  return Date.now();
}

export function timeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
