// A clock that stands still until a test moves it.
export function makeClock(start = "2027-01-07T15:00:00.000Z") {
  let time = new Date(start).getTime();
  return {
    now: () => new Date(time),
    advance({ days = 0, minutes = 0 }) {
      time += (days * 24 * 60 + minutes) * 60_000;
    }
  };
}
