import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { configureStore } from "@reduxjs/toolkit";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { Provider } from "react-redux";
import ListPage from "../../src/components/layout/ListPage";

const Stack = createNativeStackNavigator();
const ROWS = Array.from({ length: 100 }, (_, index) => ({ id: `Row ${index}`, kind: "row" }));
const LINES = [{ id: "Overdue", kind: "heading" }, ...ROWS];

function ListScreen() {
  return (
    <ListPage
      data={LINES}
      getItemType={(line) => line.kind}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      testID="list"
    />
  );
}

test("a list keeps no spare row for FlashList to lose track of", () => {
  render(
    <Provider store={configureStore({ reducer: () => ({}) })}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen component={ListScreen} name="List" />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>
  );

  fireEvent.scroll(screen.getByTestId("list"), { nativeEvent: { contentOffset: { x: 0, y: 5200 } } });

  expect(screen.getByText("Row 99")).toBeTruthy();
  expect(screen.queryByText("Overdue")).toBeNull();
});
