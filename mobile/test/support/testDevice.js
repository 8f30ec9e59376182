import { randomUUID } from "node:crypto";
import backButton from "../../src/device/backButton";
import DateTimePicker from "../../src/device/picker/DateTimePicker";
import fakeBackgroundSync from "../fakes/backgroundSync";
import fakeCalendar from "../fakes/calendar";
import fakeClock from "../fakes/clock";
import fakeContacts from "../fakes/contacts";
import fakeDocuments from "../fakes/documents";
import fakeFiles from "../fakes/files";
import fakeHaptics from "../fakes/haptics";
import fakeKeyValue from "../fakes/keyValue";
import fakeLifecycle from "../fakes/lifecycle";
import fakeLinks from "../fakes/links";
import fakeNetwork from "../fakes/network";
import fakeNotifications from "../fakes/notifications";
import fakeSecrets from "../fakes/secrets";

// One phone's hardware, in the shape of src/device/phoneDevice.js.
export function testDevice(overrides) {
  const clock = fakeClock();
  const network = fakeNetwork();
  return {
    clock,
    now: clock.now,
    timeZone: () => clock.zone,
    zoneAtStart: clock.zone,
    restart: jest.fn(),
    newId: () => randomUUID(),
    httpAdapter: network.httpAdapter,
    keyValue: fakeKeyValue(),
    secrets: fakeSecrets(),
    network,
    lifecycle: fakeLifecycle(),
    links: fakeLinks(),
    haptics: fakeHaptics(),
    backButton,
    screenReader: { focus: jest.fn() },
    DateTimePicker,
    calendar: fakeCalendar(),
    notifications: fakeNotifications(),
    backgroundSync: fakeBackgroundSync(),
    documents: fakeDocuments(),
    files: fakeFiles(),
    contacts: fakeContacts(),
    ...overrides
  };
}
