// As the user sees each kind: in our settings, and on Android in the system's too.
export const KIND_NAMES = {
  reminder: "Task reminders",
  summary: "Daily summary",
  assigned: "Assigned tasks",
  achieved: "Goals achieved"
};
