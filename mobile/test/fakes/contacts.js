import { Platform } from "react-native";

// Set `chosen` to the contact that the user will pick, and `isRefused` to refuse Android's permission.
export default function fakeContacts() {
  let hasAccess = Platform.OS === "ios";
  let isOpen = false;

  const contacts = {
    chosen: null,
    isRefused: false,

    async requestAccess() {
      hasAccess ||= !contacts.isRefused;
      return hasAccess;
    },

    async pick() {
      if (isOpen) throw new Error("Different contact picking in progress");
      if (!hasAccess)
        throw new Error("SecurityException: Permission Denial: requires android.permission.READ_CONTACTS");

      isOpen = true;
      await Promise.resolve();
      isOpen = false;
      return contacts.chosen;
    }
  };
  return contacts;
}
