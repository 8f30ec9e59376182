import { COLLECTION_PATHS } from "@fieldpace/rules/collections";
import { signIn } from "../../src/store/session/sessionThunks";
import { eventually } from "../support/eventually";
import { apiUrl, create, newFirm } from "../support/newFirm";
import { badNetwork } from "./badNetwork";
import { EDITED_COLLECTIONS } from "./histories";
import { mortalPhone } from "./mortalPhone";
import { newFields, STEPS } from "./steps";

// Each phone starts out knowing a record of each kind, so that their edits meet.
async function setUp({ secondPhoneUser, fates }) {
  const firm = await newFirm();
  const attempts = [];
  for (const collection of EDITED_COLLECTIONS) {
    const { id } = await create(firm.agent, COLLECTION_PATHS[collection], newFields(collection, firm));
    attempts.push({ userId: firm.agent.id, id, mark: null, isConfirmed: true });
  }

  const people = [firm.agent, firm.colleague, firm.manager, firm.admin];
  const phones = [firm.agent, firm[secondPhoneUser], firm.manager].map((person) => mortalPhone(apiUrl, person));
  const world = { firm, people, phones, network: badNetwork(fates), attempts, lastRemoved: new Map() };

  for (const phone of phones) {
    const { email, password } = phone.person;
    await phone.run(({ dispatch }) => dispatch(signIn({ email, password })));
    await STEPS.sync(world, phone);
    for (const collection of EDITED_COLLECTIONS) await STEPS.browse(world, phone, { collection });
  }
  for (const phone of phones) phone.device.network.intercept(world.network.carry);
  return world;
}

async function syncEach(world) {
  for (const phone of world.phones) await eventually(async () => expect(await STEPS.sync(world, phone)).toBe(true));
}

// Every phone sends its queue and then pulls what the others sent. It ends killed and offline, so that what is checked
// afterwards is what it stored.
async function settle(world) {
  await world.network.heal();
  for (const phone of world.phones) phone.device.network.setConnected(true);
  await syncEach(world);
  await world.network.heal();
  await syncEach(world);
  for (const phone of world.phones) {
    phone.kill();
    phone.device.network.setConnected(false);
  }
}

// Plays the history, lets it settle, and gives what `inspect(world)` makes of the outcome.
export async function playHistory(history, inspect) {
  const world = await setUp(history);
  try {
    for (const step of history.steps) await STEPS[step.kind](world, world.phones[step.phone], step);
    await settle(world);
    return await inspect(world);
  } finally {
    for (const phone of world.phones) phone.kill();
  }
}
