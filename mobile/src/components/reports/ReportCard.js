import { StyleSheet, Text, View } from "react-native";
import { textStyles } from "../../constants/theme";
import Card from "../basics/Card";

export default function ReportCard({ title, caption, corner, children }) {
  return (
    <Card>
      <View style={styles.top}>
        <View style={styles.heading}>
          <Text role="heading" style={textStyles.cardTitle}>
            {title}
          </Text>
          {caption ? <Text style={textStyles.meta}>{caption}</Text> : null}
        </View>
        {corner}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  heading: { flexGrow: 1, flexBasis: 110, gap: 2 }
});
