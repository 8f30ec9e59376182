const ignore = () => {};

// Gives a function that runs each step handed to it once all earlier ones are over, whether they failed or not.
export function createTurns() {
  let last = Promise.resolve();

  return function inTurn(step) {
    const result = last.then(step);
    last = result.then(ignore, ignore);
    return result;
  };
}
