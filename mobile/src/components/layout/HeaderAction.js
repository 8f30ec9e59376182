import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import Button from "../basics/Button";

// Puts a text button at the right of the screen's native header, for as long as it is mounted.
export default function HeaderAction({ label, onPress, isBusy, disabled }) {
  const navigation = useNavigation();

  // Held in a ref, so that a handler made anew at each render does not rebuild the native header.
  const latestOnPress = useRef(onPress);
  useLayoutEffect(() => {
    latestOnPress.current = onPress;
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Button
          disabled={disabled}
          isBusy={isBusy}
          label={label}
          onPress={() => latestOnPress.current()}
          style={styles.action}
          variant="link"
        />
      )
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, label, isBusy, disabled]);

  return null;
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: 12, paddingVertical: 0 }
});
