import { INVITE_DAYS } from "@fieldpace/rules/codes";
import Plus from "lucide-react-native/icons/plus";
import Ticket from "lucide-react-native/icons/ticket";
import { useState } from "react";
import { useSelector } from "react-redux";
import CodeDialog from "../../components/admin/CodeDialog";
import { inviteMessage } from "../../components/admin/codeMessages";
import InviteCard from "../../components/admin/InviteCard";
import NewInviteDialog from "../../components/admin/NewInviteDialog";
import Button from "../../components/basics/Button";
import ConfirmChangeDialog from "../../components/dialogs/ConfirmChangeDialog";
import ConnectionNotice from "../../components/feedback/ConnectionNotice";
import EmptyState from "../../components/feedback/EmptyState";
import ListPage from "../../components/layout/ListPage";
import { useServerAnswer } from "../../hooks/useServerAnswer";
import { revokeInvite } from "../../store/accounts/adminThunks";
import { selectMayInvite, selectTeamsToInviteTo } from "../../store/accounts/memberSelectors";
import { selectOrganization } from "../../store/records/organizationSelectors";

const HOW_CODES_WORK = `Each code lets one person join your organization, and lasts ${INVITE_DAYS} days.`;

export default function InvitesScreen() {
  const organization = useSelector(selectOrganization);
  const teams = useSelector(selectTeamsToInviteTo);
  const mayInvite = useSelector(selectMayInvite);
  const invites = useServerAnswer(mayInvite ? "/invites" : null);
  const [isCreating, setIsCreating] = useState(false);
  const [created, setCreated] = useState(null);
  const [toRevoke, setToRevoke] = useState(null);

  if (!mayInvite) {
    return (
      <EmptyState
        icon={Ticket}
        message="Ask an admin to put you in charge of a team. Then you can invite agents to it."
        title="You manage no team yet"
      />
    );
  }

  function onCreated(invite) {
    setIsCreating(false);
    setCreated(invite);
  }

  return (
    <>
      <ListPage
        data={invites.data?.items ?? []}
        empty={<EmptyState icon={Ticket} message={HOW_CODES_WORK} title="No invite codes yet" />}
        header={
          <>
            {invites.data && <ConnectionNotice />}
            <Button icon={Plus} label="New invite code" onPress={() => setIsCreating(true)} />
          </>
        }
        list={invites}
        renderItem={({ item }) => <InviteCard invite={item} onRevoke={setToRevoke} />}
      />
      {isCreating && <NewInviteDialog onClose={() => setIsCreating(false)} onCreated={onCreated} teams={teams} />}
      {created && (
        <CodeDialog
          code={created.code}
          message={HOW_CODES_WORK}
          onClose={() => setCreated(null)}
          shareText={inviteMessage(created, organization)}
          title="Your invite code is ready"
        />
      )}
      {toRevoke && (
        <ConfirmChangeDialog
          change={revokeInvite(toRevoke.code)}
          confirmLabel="Revoke code"
          message="Nobody will be able to join with it."
          onClose={() => setToRevoke(null)}
          title={`Revoke ${toRevoke.code}?`}
        />
      )}
    </>
  );
}
