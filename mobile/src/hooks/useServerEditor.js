import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { shallowEqual, useDispatch } from "react-redux";
import { showToast } from "../components/feedback/toasts";
import { useEditor } from "./useEditor";

// An editor screen that saves straight to the server and then closes. `save` makes the thunk. Unless the record is
// new it gets only what was changed, so that it cannot undo what another admin did while the form was open.
export function useServerEditor({ schema, defaultValues, isNew, save, savedMessage }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [opened] = useState(defaultValues);

  function onSave(values) {
    const changes = Object.entries(values).filter(([name, value]) => isNew || !shallowEqual(value, opened[name]));
    return dispatch(save(Object.fromEntries(changes), opened));
  }

  function onSaved() {
    showToast(savedMessage);
    // The user may have left while a slow save was under way.
    if (navigation.isFocused()) navigation.goBack();
  }

  return useEditor({ schema, defaultValues: opened, onSave, onSaved });
}
