import { bodyOf, makeFirm } from "../support/firm.js";
import { addGoal, addProspect, addSale, addTask } from "../support/records.js";

// Each text and amount that is for the owner and those who oversee them holds one of these.
export const PRIVATE_WORD = "confidential";
const PRIVATE_AMOUNT = 73519846200;

const TASK_TITLE = "Return the signed mandate";

export const PROSPECTS_FILE = Buffer.from("Name,Email,Value,Stage\nIris Vale,iris@example.com,2500.00,New\n");

async function addPeople(url) {
  const { admin, manager, agent, colleague, addUser, ...firm } = await makeFirm(url);
  const otherFirm = await makeFirm(url);
  const south = await bodyOf(admin.post("/teams", { name: "South" }));
  // Were they still active, they would see everything.
  const deactivated = await addUser({ role: "admin" });
  await bodyOf(admin.patch(`/users/${deactivated.id}`, { active: false }));

  return {
    ...firm,
    addUser,
    addStranger: otherFirm.addUser,
    owner: agent,
    colleague,
    creator: await addUser({ teamId: south.id }),
    manager,
    otherManager: await addUser({ role: "manager", teamId: south.id }),
    admin,
    outsider: otherFirm.admin,
    deactivated,
    noToken: {}
  };
}

// By path, what gives the owner a new record that is full of private details.
export const ADD_RECORD = {
  "/goals": ({ owner }) =>
    addGoal(owner, { title: `${PRIVATE_WORD} goal`, metric: "productionAmount", target: PRIVATE_AMOUNT }),

  "/pipeline-items": ({ owner, stages }) =>
    addProspect(owner, stages.New, { prospectName: PRIVATE_WORD, notes: PRIVATE_WORD, expectedValue: PRIVATE_AMOUNT }),

  "/production": ({ owner, prospect }) =>
    addSale(owner, { amount: PRIVATE_AMOUNT, productType: PRIVATE_WORD, pipelineItemId: prospect.id }),

  "/tasks": async ({ creator, owner, goal, prospect }) => {
    const { id } = await addTask(creator, { title: TASK_TITLE, ownerId: owner.id });
    return bodyOf(owner.patch(`/tasks/${id}`, { notes: PRIVATE_WORD, goalId: goal.id, pipelineItemId: prospect.id }));
  }
};

export async function addDeletedRecord(scene, path) {
  const record = await ADD_RECORD[path](scene);
  await bodyOf(scene.owner.delete(`${path}/${record.id}`));
  return record;
}

export async function addSceneRecords(scene) {
  scene.goal = await ADD_RECORD["/goals"](scene);
  scene.prospect = await ADD_RECORD["/pipeline-items"](scene);
  scene.sale = await ADD_RECORD["/production"](scene);
  scene.task = await ADD_RECORD["/tasks"](scene);
  for (const path of Object.keys(ADD_RECORD)) await addDeletedRecord(scene, path);
  scene.invite = await bodyOf(scene.manager.post("/invites", { role: "agent", teamId: scene.team.id }));
  scene.pastImport = await bodyOf(scene.owner.post(`/imports?fileName=${PRIVATE_WORD}.csv`, PROSPECTS_FILE));
  return scene;
}

/**
 * A firm in which `owner`, an agent, has a live and a deleted record of each kind. `colleague` is on their team, and
 * `creator`, from another team, gave them their tasks. `outsider` is another organization's admin.
 */
export async function makeScene(url) {
  return addSceneRecords(await addPeople(url));
}

// Pieces of text, with the callers who may read them. An amount's major units show in JSON and in a spreadsheet alike.
function secretsOf({ organization, owner, goal, prospect, sale, invite }) {
  return [
    {
      texts: [PRIVATE_WORD, String(PRIVATE_AMOUNT / 100), goal.id, prospect.id, sale.id],
      readers: ["owner", "manager", "admin"]
    },
    { texts: [invite.code], readers: ["manager", "admin"] },
    {
      texts: [TASK_TITLE, organization.id, owner.id, owner.email],
      readers: ["owner", "colleague", "creator", "manager", "otherManager", "admin"]
    }
  ];
}

export function secretsKeptFrom(scene, caller) {
  return secretsOf(scene).flatMap(({ texts, readers }) => (readers.includes(caller) ? [] : texts));
}
