import { Text } from "react-native";
import { textStyles } from "../../constants/theme";
import Card from "../basics/Card";

export default function NotesCard({ notes }) {
  if (!notes) return null;

  return (
    <Card title="Notes">
      <Text selectable style={textStyles.body}>
        {notes}
      </Text>
    </Card>
  );
}
