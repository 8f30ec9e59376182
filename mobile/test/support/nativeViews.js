// The test renderer draws whatever it is given. A phone drops text that is outside a Text, and Android crashes on a
// prop of the wrong type, such as the `false` or `""` that `a && b` can leave behind.

const STRING_PROPS = ["accessibilityLabel", "accessibilityHint", "aria-label", "placeholder"];
const FLAG_PROPS = ["accessible", "autoFocus", "editable", "multiline", "selectable", "disabled"];
const FLAG_STATES = ["busy", "checked", "disabled", "expanded", "selected"];

function wrongTypes(values, names, type) {
  return names
    .filter((name) => values[name] !== undefined && values[name] !== null && typeof values[name] !== type)
    .map((name) => `${name} is ${JSON.stringify(values[name])}, which is no ${type}`);
}

function faultsOf({ type, props, children }) {
  const strayTexts = type === "Text" ? [] : children.filter((child) => typeof child === "string");
  return [
    ...strayTexts.map((text) => `"${text}" is outside a Text`),
    ...wrongTypes(props, STRING_PROPS, "string"),
    ...wrongTypes(props, FLAG_PROPS, "boolean"),
    ...wrongTypes(props.accessibilityState ?? {}, FLAG_STATES, "boolean")
  ];
}

export function checkNativeViews(root) {
  const faults = root.findAll((element) => typeof element.type === "string").flatMap(faultsOf);
  if (faults.length > 0) throw new Error(`A phone would refuse this screen: ${faults.join("; ")}`);
}
