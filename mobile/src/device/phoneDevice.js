import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { randomUUID } from "expo-crypto";
import backButton from "./backButton";
import backgroundSync from "./backgroundSync";
import calendar from "./calendar";
import { now, timeZone } from "./clock";
import contacts from "./contacts";
import DateTimePicker from "./picker/DateTimePicker";
import documents from "./documents";
import files from "./files";
import haptics from "./haptics";
import lifecycle from "./lifecycle";
import links from "./links";
import network from "./network";
import notifications from "./notifications";
import screenReader from "./screenReader";
import secrets from "./secrets";

// Everything that the app needs from the phone. The rest of the app is handed this, and imports none of it.
export default {
  now,
  timeZone,
  zoneAtStart: timeZone(),
  restart: () => reloadAppAsync(),
  newId: randomUUID,
  keyValue: AsyncStorage,
  secrets,
  network,
  lifecycle,
  backButton,
  screenReader,
  links,
  haptics,
  DateTimePicker,
  calendar,
  notifications,
  backgroundSync,
  documents,
  files,
  contacts
};
