// The legacy picker hands over the chosen contact itself. The newer one gives an id, and reading that on iOS takes
// access to the whole address book.
import { presentContactPickerAsync, requestPermissionsAsync } from "expo-contacts/legacy";
import { Platform } from "react-native";

function preferredOf(entries = []) {
  return entries.find((entry) => entry.isPrimary) ?? entries[0];
}

export default {
  // Android reads the chosen contact from the address book, and crashes there without the permission.
  async requestAccess() {
    return Platform.OS === "ios" || (await requestPermissionsAsync()).granted;
  },

  // Gives null when the picker is closed without a choice.
  async pick() {
    const contact = await presentContactPickerAsync();
    if (!contact) return null;

    return {
      name: contact.name?.trim() ?? "",
      company: contact.company ?? "",
      phone: preferredOf(contact.phoneNumbers)?.number ?? "",
      email: preferredOf(contact.emails)?.email ?? ""
    };
  }
};
