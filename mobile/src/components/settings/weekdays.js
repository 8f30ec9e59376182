const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];

// The seven days, from `weekStart` on.
export function weekdayOptions(weekStart) {
  const options = WEEKDAY_NAMES.map((label, value) => ({ value, label }));
  return [...options.slice(weekStart), ...options.slice(0, weekStart)];
}

export function shortWeekdayOptions(weekStart) {
  return weekdayOptions(weekStart).map(({ value, label }) => ({ value, label: label.slice(0, 3) }));
}

// "Mon, Tue, Thu"
export function workdaysText(workdays, weekStart) {
  const chosen = shortWeekdayOptions(weekStart).filter(({ value }) => workdays.includes(value));
  return chosen.map(({ label }) => label).join(", ");
}
