import { MAX_TITLE_LENGTH } from "@fieldpace/rules/limits";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, surfaces } from "../../constants/theme";
import Touchable from "./Touchable";

export default function SearchBox({ value, onChangeText, placeholder = "Search" }) {
  return (
    <View style={[surfaces.input, styles.box]}>
      <Search color={colors.secondary} size={18} />
      <TextInput
        aria-label="Search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        returnKeyType="search"
        style={[surfaces.inputText, styles.text]}
        value={value}
      />
      {value !== "" && (
        <Touchable aria-label="Clear the text" onPress={() => onChangeText("")} style={surfaces.iconTarget}>
          <X color={colors.secondary} size={18} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: 12 },
  text: { paddingLeft: 8 }
});
