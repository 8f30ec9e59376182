import { isHiddenFromAccessibility } from "@testing-library/react-native";

function textOf(node) {
  return typeof node === "string" ? node : node.children.map(textOf).join("");
}

function labelOf(element) {
  return element.props["aria-label"] ?? element.props.accessibilityLabel;
}

// Intl puts no-break spaces into times and amounts, which a test should not have to spell.
function plain(text) {
  return text.replace(/\s+/g, " ").trim();
}

function isMatch(text, name) {
  if (text === undefined) return false;
  return typeof name === "string" ? plain(text) === plain(name) : name.test(plain(text));
}

export function closest(element, isWanted) {
  if (!element || isWanted(element)) return element;
  return closest(element.parent, isWanted);
}

// Native views, less those on a covered screen or behind a dialog.
export function visibleElements(root, isWanted) {
  const cache = new WeakMap();
  return root
    .findAll((element) => typeof element.type === "string" && isWanted(element))
    .filter((element) => !isHiddenFromAccessibility(element, { cache }));
}

export function elementsNamed(root, name) {
  return visibleElements(
    root,
    (element) => isMatch(labelOf(element), name) || (element.type === "Text" && isMatch(textOf(element), name))
  );
}

export function visibleTexts(root) {
  const isText = (element) => element.type === "Text";
  return visibleElements(root, (element) => isText(element) && !closest(element.parent, isText)).map((element) =>
    plain(textOf(element))
  );
}

export function headerTitle(root) {
  return visibleElements(root, (element) => element.type === "RNSScreenStackHeaderConfig").at(-1)?.props.title;
}

export function screenError(root, problem) {
  const labels = visibleElements(root, labelOf).map(labelOf);
  return new Error(`${problem}\n\nOn screen: ${visibleTexts(root).join(" | ")}\n\nLabels: ${labels.join(" | ")}`);
}
