export const METRIC_LABELS = {
  activityCount: "Activity",
  productionAmount: "Production",
  productionCount: "Sales"
};

export const REPEAT_LABELS = { week: "Weekly", month: "Monthly", quarter: "Quarterly" };

export const STANDING_TONES = {
  upcoming: "neutral",
  onPace: "success",
  behind: "warning",
  achieved: "info",
  missed: "danger",
  archived: "neutral"
};
