// Everyone in the demo firm has this password.
export const DEMO_PASSWORD = "fieldpace-demo";

// The first person of a role is agent@..., and the others are agent2@..., agent3@... and so on.
export function demoEmail(role, index = 0) {
  return `${role}${index === 0 ? "" : index + 1}@larkspur.example`;
}

export const DEMO_EMAILS = { agent: demoEmail("agent"), manager: demoEmail("manager"), admin: demoEmail("admin") };
