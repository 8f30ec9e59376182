import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { ROLE_TEXTS } from "../../constants/roles";
import { textStyles } from "../../constants/theme";
import { selectOrganization, selectTeams, selectUsersById } from "../../store/records/organizationSelectors";
import { dotted } from "../../utils/dotted";
import Badge from "../basics/Badge";
import Button from "../basics/Button";
import Card from "../basics/Card";
import Columns from "../layout/Columns";
import { teamNameText } from "../settings/teamText";
import { expiryText, inviteMessage } from "./codeMessages";
import ShareButton from "./ShareButton";

const BADGES = {
  open: { label: "Not used yet", tone: "info" },
  used: { label: "Used", tone: "success" },
  revoked: { label: "Revoked", tone: "neutral" },
  expired: { label: "Expired", tone: "neutral" }
};

export default function InviteCard({ invite, onRevoke }) {
  const organization = useSelector(selectOrganization);
  const teams = useSelector(selectTeams);
  // The list can be newer than the phone's last pull of users.
  const joinerName = useSelector(selectUsersById)[invite.usedBy]?.name ?? "a new colleague";
  const { code, status } = invite;

  const details = dotted(
    ROLE_TEXTS[invite.role].label,
    invite.teamId && teamNameText(invite.teamId, teams),
    status === "open" && `expires ${expiryText(invite)}`,
    status === "used" && `used by ${joinerName}`
  );

  return (
    <Card>
      <View accessible style={styles.summary}>
        <View style={styles.top}>
          <Text style={[textStyles.cardTitle, styles.code]}>{code}</Text>
          <Badge {...BADGES[status]} />
        </View>
        <Text style={textStyles.meta}>{details}</Text>
      </View>
      {status === "open" && (
        <Columns>
          <ShareButton
            aria-label={`Share ${code}`}
            label="Share"
            text={inviteMessage(invite, organization)}
            variant="secondary"
          />
          <Button aria-label={`Revoke ${code}`} label="Revoke" onPress={() => onRevoke(invite)} variant="danger" />
        </Columns>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  top: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between", columnGap: 8 },
  code: { letterSpacing: 1.5 }
});
