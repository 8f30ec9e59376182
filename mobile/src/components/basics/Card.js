import { StyleSheet, Text, View } from "react-native";
import { spacing, surfaces, textStyles } from "../../constants/theme";
import Touchable from "./Touchable";

export default function Card({ title, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={[surfaces.card, styles.card, style]} {...containerProps}>
      {title ? (
        <Text role="heading" style={textStyles.cardTitle}>
          {title}
        </Text>
      ) : null}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: spacing.card }
});
