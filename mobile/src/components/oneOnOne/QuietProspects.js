import { briefMoneyText } from "@fieldpace/rules/money";
import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { selectCurrency, selectStagesById } from "../../store/records/organizationSelectors";
import { dotted } from "../../utils/dotted";
import FirstFew from "../layout/FirstFew";
import StandingBadge from "../pipeline/StandingBadge";
import MenuRow from "../rows/MenuRow";
import RowGroup from "../rows/RowGroup";

export default function QuietProspects({ prospects }) {
  const navigation = useNavigation();
  const currency = useSelector(selectCurrency);
  const stagesById = useSelector(selectStagesById);

  const rowOf = ({ id, prospectName, stageId, expectedValue, quietDays }) => (
    <MenuRow
      key={id}
      detail={dotted(stagesById[stageId]?.name, expectedValue > 0 && briefMoneyText(expectedValue, currency))}
      isAction
      onPress={() => navigation.navigate("ProspectDetail", { id, isReadOnly: true })}
      title={prospectName}
      trailing={<StandingBadge standing={{ kind: "quiet", days: quietDays }} />}
    />
  );

  return (
    <FirstFew count={3} items={prospects} noun="quiet prospects">
      {(shown) => <RowGroup>{shown.map(rowOf)}</RowGroup>}
    </FirstFew>
  );
}
