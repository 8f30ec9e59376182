import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useRef } from "react";
import { useForm } from "react-hook-form";

// A form checked by a schema from rules/. `onSave` gets the checked values. It gives null, or throws
// { message, fields }, to keep the form open with all that was typed; any other result goes to `onSaved`.
export function useEditor({ schema, defaultValues, onSave, onSaved }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { subscribe, formState } = form;
  const shownFields = useRef(new Set()).current;

  // "editing", "saving" or "saved". A ref, because a second tap can arrive before Save has been drawn as busy, or
  // while the saved screen slides away.
  const phase = useRef("editing");

  useEffect(() => {
    const callback = ({ isDirty }) => {
      if (isDirty && phase.current === "saved") phase.current = "editing";
    };
    return subscribe({ formState: { isDirty: true }, callback });
  }, [subscribe]);

  function showRefusal({ message, fields }) {
    const refusals = Object.entries(fields ?? {});
    if (refusals.length === 0) form.setError("root", { message });
    for (const [name, reason] of refusals) form.setError(shownFields.has(name) ? name : "root", { message: reason });
  }

  async function submit(values) {
    try {
      return await onSave(values);
    } catch (error) {
      showRefusal(error);
      return null;
    }
  }

  async function save() {
    if (phase.current !== "editing") return;
    phase.current = "saving";

    let result = null;
    await form.handleSubmit(async (values) => {
      result = await submit(values);
    })();
    if (result === null) {
      phase.current = "editing";
      return;
    }

    form.reset(form.getValues());
    phase.current = "saved";
    onSaved?.(result);
  }

  return {
    ...form,
    shownFields,
    save,
    isDirty: formState.isDirty,
    isSaving: formState.isSubmitting,
    isHandedOver: () => phase.current !== "editing",
    change: (name, value) => form.setValue(name, value, { shouldDirty: true, shouldValidate: formState.isSubmitted })
  };
}
