import { openFolder } from "./folder";

// One user's CalendarLink map: which event on this phone stands for which task. Each link has a key of its own, so
// that a change writes one small value however many events there are.
export function openCalendarLinks(keyValue, userId) {
  const folder = openFolder(keyValue, `calendarLink/${userId}/`);
  let links = null;

  // Links that cannot be read are no loss: each event is found again by the task id that it carries.
  async function readAll() {
    try {
      return await folder.readAll();
    } catch {
      await folder.clear();
      return {};
    }
  }

  return {
    // Gives a Map by task id, which `save` and `remove` keep up to date.
    async load() {
      links ??= new Map(Object.entries(await readAll()));
      return links;
    },

    async save(link) {
      links.set(link.taskId, link);
      await folder.write({ [link.taskId]: link });
    },

    async remove(taskId) {
      links.delete(taskId);
      await folder.remove([taskId]);
    },

    clear: folder.clear
  };
}
