export const REPEAT_LABELS = { week: "Weekly", month: "Monthly", quarter: "Quarterly" };
