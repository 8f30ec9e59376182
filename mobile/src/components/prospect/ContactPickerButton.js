import BookUser from "lucide-react-native/icons/book-user";
import { useRef, useState } from "react";
import { useDevice } from "../../hooks/useDevice";
import Button from "../basics/Button";
import Notice from "../feedback/Notice";
import { showErrorToast } from "../feedback/toasts";

// A firm's own card has no person's name on iOS, and repeats the firm's on Android.
function prospectFieldsOf({ name, company, phone, email }) {
  const prospectName = name || company;
  return { prospectName, company: company === prospectName ? "" : company, phone, email };
}

export default function ContactPickerButton({ form }) {
  const { contacts, links } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const [isRefused, setIsRefused] = useState(false);
  const lastFilled = useRef({});

  async function fillFromContact() {
    const hasAccess = await contacts.requestAccess();
    setIsRefused(!hasAccess);
    const contact = hasAccess && (await contacts.pick());
    if (!contact) return;

    // Where the contact has nothing, typed text stays, but not what an earlier contact filled in.
    const fields = prospectFieldsOf(contact);
    for (const [name, value] of Object.entries(fields)) {
      if (value || form.getValues(name) === lastFilled.current[name]) form.change(name, value);
    }
    lastFilled.current = fields;
  }

  async function onPress() {
    setIsOpen(true);
    await fillFromContact().catch(() => showErrorToast("That contact could not be read"));
    setIsOpen(false);
  }

  return (
    <>
      <Button icon={BookUser} isBusy={isOpen} label="Add from contacts" onPress={onPress} variant="secondary" />
      {isRefused && (
        <Notice
          actionLabel="Open settings"
          message="Contacts access needed"
          onAction={links.openSettings}
          tone="warning"
        />
      )}
    </>
  );
}
