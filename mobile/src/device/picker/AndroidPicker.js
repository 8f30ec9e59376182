import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

// The system's dialog, open for as long as this is mounted. The library's own component would reset the dialog to
// `value` whenever a parent renders with new handlers, as one does at each sync.
export default function AndroidPicker({ mode, value, maximumDate, onPick, onDismiss }) {
  const onClose = useEffectEvent((date) => (date ? onPick(date) : onDismiss()));
  const open = useEffectEvent((answer) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => answer(date),
      onDismiss: () => answer(null),
      onError: () => answer(null)
    })
  );

  useEffect(() => {
    let isOpen = true;
    open((date) => {
      if (!isOpen) return;
      isOpen = false;
      onClose(date);
    });
    return () => {
      if (!isOpen) return;
      isOpen = false;
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
