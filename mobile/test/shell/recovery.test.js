import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import AppProviders from "../../src/navigation/AppProviders";

test("a screen that throws gives way to the recovery screen, which starts the app again", () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  let isBroken = true;
  function FragileScreen() {
    if (isBroken) throw new Error("Broken");
    return <Text>Working again</Text>;
  }
  render(<FragileScreen />, { wrapper: AppProviders });

  isBroken = false;
  fireEvent.press(screen.getByText("Start again"));

  expect(screen.getByText("Working again")).toBeTruthy();
});
