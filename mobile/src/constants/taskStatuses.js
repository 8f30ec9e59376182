export const TASK_STATUS_LABELS = { open: "Open", done: "Done", cancelled: "Cancelled" };
