import { ROLE_TEXTS } from "../../constants/roles";
import Badge from "../basics/Badge";
import InitialsAvatar from "../basics/InitialsAvatar";
import MenuRow from "../rows/MenuRow";
import RowGroup from "../rows/RowGroup";

const DEACTIVATED = { label: "Deactivated", tone: "danger" };

export default function IdentityCard({ user, detail, onPress }) {
  const { label, tone } = user.active ? ROLE_TEXTS[user.role] : DEACTIVATED;

  return (
    <RowGroup>
      <MenuRow
        detail={detail}
        leading={<InitialsAvatar name={user.name} />}
        onPress={onPress}
        title={user.name}
        trailing={<Badge label={label} tone={tone} />}
      />
    </RowGroup>
  );
}
