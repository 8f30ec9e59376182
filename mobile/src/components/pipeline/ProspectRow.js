import { callLink } from "@fieldpace/rules/pipeline/contact";
import { useNavigation } from "@react-navigation/native";
import Phone from "lucide-react-native/icons/phone";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { colors, spacing, surfaces } from "../../constants/theme";
import { selectStanding } from "../../store/pipeline/prospectSelectors";
import { selectUsersById } from "../../store/records/organizationSelectors";
import { dotted } from "../../utils/dotted";
import IconButton from "../basics/IconButton";
import Touchable from "../basics/Touchable";
import { useCall } from "../calls/useCall";
import AmountLine from "../rows/AmountLine";
import StandingBadge from "./StandingBadge";

function ProspectRow({ prospect, isReadOnly, showsOwner }) {
  const navigation = useNavigation();
  const call = useCall();
  const standing = useSelector((state) => selectStanding(state, prospect), shallowEqual);
  const ownerName = useSelector((state) => showsOwner && selectUsersById(state)[prospect.ownerId]?.name);
  const { id, prospectName, company, productType, expectedValue, phone } = prospect;
  const canCall = !isReadOnly && callLink(phone) !== null;

  return (
    <View style={[surfaces.card, styles.card, canCall && styles.cardWithButton]}>
      <Touchable onPress={() => navigation.navigate("ProspectDetail", { id, isReadOnly })} style={styles.body}>
        <AmountLine
          amount={expectedValue || null}
          detail={dotted(ownerName, company, productType)}
          title={prospectName}
        >
          <StandingBadge standing={standing} style={styles.badge} />
        </AmountLine>
      </Touchable>
      {canCall && (
        <IconButton color={colors.accent} icon={Phone} label={`Call ${prospectName}`} onPress={() => call(prospect)} />
      )}
    </View>
  );
}

export default memo(ProspectRow);

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  cardWithButton: { minHeight: 64, paddingRight: spacing.card },
  body: { flex: 1, alignSelf: "stretch", justifyContent: "center", padding: spacing.card },
  badge: { marginTop: 4 }
});
