import { Platform } from "react-native";

// Required, not imported: the phone's modules throw when they load in a browser.
if (Platform.OS === "web") require("./startInBrowser");
else require("./startOnPhone");
