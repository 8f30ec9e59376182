import { Linking, Share } from "react-native";

export default {
  // Rejects when no app takes the address, such as "tel:" on a tablet.
  open: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  shareText: (text) => Share.share({ message: text })
};
