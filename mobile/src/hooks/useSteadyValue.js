import { useState } from "react";
import { shallowEqual } from "react-redux";

// Gives the same object for as long as its fields stay the same, so that callers can write a filter inline.
export function useSteadyValue(value) {
  const [steady, setSteady] = useState(value);
  if (shallowEqual(steady, value)) return steady;
  setSteady(value);
  return value;
}
