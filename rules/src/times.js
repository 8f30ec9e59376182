// These take a Date or an ISO time, and give an ISO time. A span is any of { days, hours, minutes }.

function millisecondsIn({ days = 0, hours = 0, minutes = 0 }) {
  return ((days * 24 + hours) * 60 + minutes) * 60_000;
}

export function timeAfter(time, span) {
  return new Date(new Date(time).getTime() + millisecondsIn(span)).toISOString();
}

export function timeBefore(time, span) {
  return new Date(new Date(time).getTime() - millisecondsIn(span)).toISOString();
}
