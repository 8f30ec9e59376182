import { unreachable } from "../fakes/network";

// Deals each request the next of `fates`. Once they are used up, or after heal(), every request simply arrives.
export function badNetwork(fates) {
  const fatesLeft = [...fates];
  const lateRequests = [];
  const onTheWire = [];

  // A request that has left the phone goes on, whatever then becomes of the app.
  function deliver(request) {
    const response = globalThis.nodeHttpAdapter({ ...request, signal: undefined, proxy: false });
    onTheWire.push(response);
    return response;
  }

  async function carry(request) {
    const fate = fatesLeft.shift() ?? "arrives";
    if (fate === "arrivesLate") lateRequests.push(request);
    if (fate === "arrivesLate" || fate === "requestLost") throw unreachable(request);
    if (fate === "arrivesTwice") deliver(request);

    const response = await deliver(request);
    if (fate === "answerLost") throw unreachable(request);
    if (fate === "answerDelayed") await Promise.all([...lateRequests.splice(0).map(deliver), pause(20)]);
    return response;
  }

  async function heal() {
    fatesLeft.length = 0;
    lateRequests.splice(0).forEach(deliver);
    await Promise.all(onTheWire);
  }

  return { carry, heal };
}

function pause(ms) {
  return new Promise((resolve) => setTimeout(resolve, ms));
}
