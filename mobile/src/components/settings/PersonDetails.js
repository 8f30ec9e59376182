import { useSelector } from "react-redux";
import { selectOrganization, selectTeams } from "../../store/records/organizationSelectors";
import RowGroup from "../rows/RowGroup";
import ValueRow from "../rows/ValueRow";
import IdentityCard from "./IdentityCard";
import { placementText } from "./teamText";
import { workdaysText } from "./weekdays";

export default function PersonDetails({ user }) {
  const organization = useSelector(selectOrganization);
  const teams = useSelector(selectTeams);

  return (
    <>
      <IdentityCard detail={organization.name} user={user} />
      <RowGroup>
        <ValueRow label="Email" value={user.email} />
        <ValueRow label="Team" value={placementText(user, teams)} />
        <ValueRow label="Workdays" value={workdaysText(user.workdays, organization.weekStart)} />
        <ValueRow label="Time zone" value={user.timeZone.replaceAll("_", " ")} />
      </RowGroup>
    </>
  );
}
