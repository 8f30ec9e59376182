import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, surfaces, tones } from "../../constants/theme";
import FieldFrame from "./parts/FieldFrame";
import { useField } from "./parts/useField";

const LIGHT = {
  idle: colors.inputBorder,
  focus: colors.accent,
  error: tones.danger.text,
  placeholder: colors.secondary
};
const DARK = {
  idle: colors.nightInputBorder,
  focus: colors.nightAccent,
  error: tones.danger.onDark,
  placeholder: colors.onNightMuted
};

// `next` names the field that the keyboard's return key moves to.
export default function TextField({ form, name, label, hint, isDark, leading, trailing, next, ...inputProps }) {
  const field = useField(form, name);
  const [isFocused, setIsFocused] = useState(false);
  const palette = isDark ? DARK : LIGHT;
  const calmBorder = isFocused ? palette.focus : palette.idle;
  const nextProps = next && {
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(next)
  };

  function onBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <FieldFrame error={field.error} hint={hint} isDark={isDark} label={label}>
      <View
        style={[surfaces.input, isDark && styles.darkBox, { borderColor: field.error ? palette.error : calmBorder }]}
      >
        {leading}
        <TextInput
          ref={field.ref}
          accessibilityHint={field.error ?? hint}
          aria-label={label}
          keyboardAppearance={isDark ? "dark" : "light"}
          onBlur={onBlur}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          placeholderTextColor={palette.placeholder}
          style={[surfaces.inputText, isDark && styles.darkText, inputProps.multiline && styles.multiline]}
          value={field.value ?? ""}
          {...nextProps}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  darkBox: { backgroundColor: colors.nightInput },
  darkText: { color: colors.onDark },
  multiline: { minHeight: 88, maxHeight: 180, textAlignVertical: "top" }
});
