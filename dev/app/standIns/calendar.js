import { storedPermission } from "./permission";

const EVENTS_KEY = "standIn.calendarEvents";
const CALENDARS = [
  { id: "work", title: "Work", account: "Exchange", color: "#175cd3", isDefault: true },
  { id: "personal", title: "Personal", account: "iCloud", color: "#22c55e", isDefault: false },
  { id: "family", title: "Family", account: "iCloud", color: "#f79009", isDefault: false }
];

const readEvents = () => JSON.parse(localStorage.getItem(EVENTS_KEY) ?? "[]");

function replaceEvent(id, ...replacement) {
  const others = readEvents().filter((event) => event.id !== id);
  localStorage.setItem(EVENTS_KEY, JSON.stringify([...others, ...replacement]));
}

// Keeps its events in the browser's local storage.
export default {
  ...storedPermission("standIn.calendarAccess"),
  listWritable: async () => CALENDARS,
  listEvents: async () => readEvents(),
  findEvent: async (id) => readEvents().find((event) => event.id === id) ?? null,
  updateEvent: async (event, fields) => replaceEvent(event.id, { ...event, ...fields }),
  deleteEvent: async (id) => replaceEvent(id),

  async createEvent(calendarId, fields) {
    const id = crypto.randomUUID();
    replaceEvent(id, { ...fields, id, calendarId });
    return id;
  }
};
