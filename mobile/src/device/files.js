import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

export default {
  /**
   * Gives { name, bytes }, with null bytes for a file of more than `maxBytes`, or null when the picker is closed.
   * The bytes are an ArrayBuffer, which axios and React Native both send as it is.
   */
  async pick({ maxBytes }) {
    // Any kind of file is offered, because mail apps and drives disagree about the MIME type of a CSV file.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    if (canceled) return null;

    const [{ name, size, uri }] = assets;
    const file = new File(uri);
    try {
      // Android may not know the size of a file in the cloud. The server refuses that one if it is too large.
      return { name, bytes: size > maxBytes ? null : await file.arrayBuffer() };
    } finally {
      // The picker hands over a temporary copy on iOS, but on Android the user's own file.
      if (Platform.OS === "ios") file.delete();
    }
  }
};
