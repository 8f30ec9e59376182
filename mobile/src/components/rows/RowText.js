import { StyleSheet, Text, View } from "react-native";
import { textStyles } from "../../constants/theme";

export default function RowText({ title, detail, titleStyle, numberOfLines }) {
  return (
    <View style={styles.text}>
      <Text numberOfLines={numberOfLines} style={[textStyles.rowTitle, titleStyle]}>
        {title}
      </Text>
      {detail ? (
        <Text numberOfLines={numberOfLines} style={textStyles.meta}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 }
});
