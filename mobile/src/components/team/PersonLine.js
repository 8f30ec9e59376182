import { StyleSheet, useWindowDimensions, View } from "react-native";
import InitialsAvatar from "../basics/InitialsAvatar";
import RowText from "../rows/RowText";

const NARROWEST_IDENTITY = 140;

// `children` sits at the right, or below when it would squeeze the name.
export default function PersonLine({ name, detail, children }) {
  const flexBasis = NARROWEST_IDENTITY * useWindowDimensions().fontScale;

  return (
    <View style={styles.line}>
      <View style={[styles.identity, { flexBasis }]}>
        <InitialsAvatar name={name} />
        <RowText detail={detail} numberOfLines={2} title={name} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  identity: { flexDirection: "row", flexGrow: 1, flexShrink: 1, alignItems: "center", gap: 10 }
});
