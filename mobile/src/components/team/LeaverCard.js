import { useNavigation } from "@react-navigation/native";
import Button from "../basics/Button";
import Card from "../basics/Card";
import Columns from "../layout/Columns";
import PersonLine from "./PersonLine";

export default function LeaverCard({ user: { id, name } }) {
  const navigation = useNavigation();
  const open = (routeName) => navigation.navigate(routeName, { userId: id });

  return (
    <Card>
      <PersonLine detail="Their past work stays in reports" name={name} />
      <Columns minWidth={120}>
        <Button
          aria-label={`View records of ${name}`}
          label="View records"
          onPress={() => open("AgentView")}
          variant="secondary"
        />
        <Button
          aria-label={`Hand over from ${name}`}
          label="Hand over"
          onPress={() => open("Handover")}
          variant="secondary"
        />
      </Columns>
    </Card>
  );
}
