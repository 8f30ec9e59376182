export const OUTCOME_LABELS = {
  booked: "Booked a meeting",
  spoke: "Spoke",
  leftMessage: "Left a message",
  noAnswer: "No answer"
};
