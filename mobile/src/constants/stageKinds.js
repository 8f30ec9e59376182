export const STAGE_KIND_OPTIONS = [
  { value: "open", label: "Open", meaning: "The prospect is still being worked on" },
  { value: "won", label: "Won", meaning: "Moving a prospect here asks for the sale to be recorded" },
  { value: "lost", label: "Lost", meaning: "The prospect is closed with no sale" }
];
