export function minutesAfter(time, minutes) {
  return new Date(new Date(time).getTime() + minutes * 60_000);
}

export function daysAfter(time, days) {
  return minutesAfter(time, days * 24 * 60);
}
