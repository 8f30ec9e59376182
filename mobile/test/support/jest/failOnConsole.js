import { format } from "node:util";

const complaints = [];

// Throwing here would be caught by whichever library complained, so the test fails once it is over.
console.warn = console.error = (...parts) =>
  complaints.push(new Error(`Unexpected console output: ${format(...parts)}`));

afterEach(() => {
  const [first] = complaints.splice(0);
  if (first) throw first;
});
