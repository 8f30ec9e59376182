import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import DiscardDialog from "../dialogs/DiscardDialog";

// Asks before the screen is left with changes that were not saved.
export default function DiscardGuard({ form }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(form.isDirty, ({ data }) => {
    if (form.isHandedOver()) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  function onDiscard() {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  }

  return heldAction && <DiscardDialog onDiscard={onDiscard} onKeep={() => setHeldAction(null)} />;
}
