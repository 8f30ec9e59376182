export const ROLE_TEXTS = {
  agent: { label: "Agent", tone: "neutral", powers: "Works on their own goals, tasks and pipeline" },
  manager: { label: "Manager", tone: "accent", powers: "Also sees and assigns the work of their teams' agents" },
  admin: { label: "Admin", tone: "info", powers: "Sees everyone's work, and manages users and settings" }
};
