// Stands in for the native side of Android's date and time dialogs. The library's JavaScript runs for real.
let openDialog = null;

export function nativePickerModule(setAction) {
  return {
    open: (options) => new Promise((resolve) => (openDialog = { options, setAction, resolve })),

    async dismiss() {
      openDialog?.resolve({ action: "dismissedAction" });
      openDialog = null;
    }
  };
}

export function findPickerDialog() {
  if (!openDialog) return null;
  const { options, setAction, resolve } = openDialog;
  return {
    options,
    choose(date) {
      openDialog = null;
      resolve({ action: setAction, timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() });
    }
  };
}
