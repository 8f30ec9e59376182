export const STANDING_TONES = {
  upcoming: "neutral",
  onPace: "success",
  behind: "warning",
  achieved: "info",
  missed: "danger",
  archived: "neutral"
};
