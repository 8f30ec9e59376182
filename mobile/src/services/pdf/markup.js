const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

function sourceOf(value) {
  if (Array.isArray(value)) return value.map(sourceOf).join("");
  if (value === null || value === undefined || value === false) return "";
  return value.source ?? String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

// A template tag that gives { source }. Every value is escaped, unless it is itself markup or a list of it.
export function markup(literals, ...values) {
  return { source: literals.reduce((source, literal, index) => source + sourceOf(values[index - 1]) + literal) };
}
