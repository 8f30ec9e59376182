import { now, timeZone } from "@fieldpace/mobile/src/device/clock";
import lifecycle from "@fieldpace/mobile/src/device/lifecycle";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { v4 as randomId } from "uuid";
import backgroundSync from "./standIns/backgroundSync";
import calendar from "./standIns/calendar";
import contacts from "./standIns/contacts";
import DateTimePicker from "./standIns/DateTimePicker";
import documents from "./standIns/documents";
import files from "./standIns/files";
import links from "./standIns/links";
import network from "./standIns/network";
import notifications from "./standIns/notifications";
import secrets from "./standIns/secrets";

export default {
  // These work in a browser as they are.
  now,
  timeZone,
  zoneAtStart: timeZone(),
  lifecycle,
  keyValue: AsyncStorage,

  newId: () => randomId(),
  restart: () => location.reload(),
  backButton: { subscribe: () => () => {} },
  screenReader: { focus() {} },
  haptics: { async tick() {}, async success() {} },
  backgroundSync,
  calendar,
  contacts,
  DateTimePicker,
  documents,
  files,
  links,
  network,
  notifications,
  secrets
};
