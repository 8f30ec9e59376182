import { render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import Chip from "../../src/components/basics/Chip";
import { checkNativeViews } from "../support/nativeViews";

test.each([
  ['"0" is outside a Text', <View key="count">{0}</View>],
  ["accessibilityHint is false", <Chip key="hint" accessibilityHint={false} label="Mine" />],
  ['selected is ""', <Chip key="state" isSelected="" label="Mine" />]
])("a screen test fails, as a phone would, when %s", (fault, element) => {
  render(element);

  expect(() => checkNativeViews(screen.root)).toThrow(fault);
});
