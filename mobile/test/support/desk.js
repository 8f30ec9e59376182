import { render, within } from "@testing-library/react-native";
import { View } from "react-native";

// Testing Library sends events only to the tree that it rendered last, so all open phones lie in one tree.
const apps = new Map();
let tree = null;
let lastNumber = 0;

beforeEach(() => {
  // Answers from a real backend arrive when they will, so React schedules its own work, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  apps.clear();
  tree = null;
});

function draw() {
  const desk = <View>{[...apps.values()]}</View>;
  if (tree) tree.rerender(desk);
  else tree = render(desk);
}

export function mountApp(App) {
  const name = `phone ${++lastNumber}`;
  apps.set(
    name,
    <View key={name} testID={name}>
      <App />
    </View>
  );
  draw();
  const root = tree.getByTestId(name);

  return {
    root,
    queries: within(root),
    unmount() {
      apps.delete(name);
      draw();
    }
  };
}
