import { create, newFirm } from "../support/newFirm";
import { openTeam } from "../team/teamHelpers";

async function reviewOfAna() {
  const { manager, agent, colleague } = await newFirm();
  await create(agent, "/production", { amount: 250_000, date: "2026-12-30" });
  await create(colleague, "/production", { amount: 90_000, date: "2026-12-30" });
  const phone = await openTeam(manager, "Ana Agent", "One-on-one");
  await phone.see("$2,500");
  return phone;
}

test("reviewing an agent's last week takes three taps from Home", async () => {
  const phone = await reviewOfAna();

  expect(phone.taps).toBe(3);
});

test("each next agent takes one tap", async () => {
  const phone = await reviewOfAna();
  phone.taps = 0;

  await phone.tap("Next agent");
  await phone.see("$900");
  expect(phone.taps).toBe(1);
});
