import { Text } from "react-native";
import { useSelector } from "react-redux";
import HeaderAction from "../../components/layout/HeaderAction";
import ScrollPage from "../../components/layout/ScrollPage";
import PersonDetails from "../../components/settings/PersonDetails";
import { textStyles } from "../../constants/theme";
import { useRefresh } from "../../hooks/useRefresh";
import { selectMe } from "../../store/records/organizationSelectors";

export default function MyProfileScreen({ navigation }) {
  const me = useSelector(selectMe);
  const refresh = useRefresh();

  return (
    <ScrollPage {...refresh}>
      <HeaderAction label="Edit" onPress={() => navigation.navigate("MyProfileEditor")} />
      <PersonDetails user={me} />
      <Text style={textStyles.meta}>Your time zone follows this phone. An admin sets your role and team.</Text>
    </ScrollPage>
  );
}
