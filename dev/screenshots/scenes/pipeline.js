import { offline, tapping } from "../steps.js";

const LONG_NAME =
  "The Right Honourable Wilhelmina Featherstonehaugh-Cholmondeley and the Trustees of the Family Settlement";

function inPipeline(...names) {
  return tapping("Pipeline", ...names);
}

async function search(app, text, name = text) {
  await app.tap("Pipeline");
  await app.type("Search", text);
  await app.page.waitForTimeout(500);
  await app.see(name);
}

function onProspect(prospectName, ...names) {
  return async (app) => {
    await search(app, prospectName);
    await tapping(prospectName, ...names)(app);
  };
}

// Offline, so that the edit does not reach the firm that the other scenes show.
function editScene(name, ...taps) {
  return { name, as: "agent", show: offline(onProspect(...taps)) };
}

async function findLongProspect(app) {
  const [stage] = (await app.api("GET", "/stages")).items;
  await app.api("POST", "/pipeline-items", {
    prospectName: LONG_NAME,
    company: "Featherstonehaugh, Cholmondeley & Marjoribanks Holdings",
    phone: "+44 (0)20 7946 0018 ext. 214",
    email: "wilhelmina.featherstonehaugh@marjoribanks-holdings.example",
    productType: "Survivorship universal life",
    expectedValue: 100_000_000_000,
    stageId: stage.id
  });
  await app.sync();
  await search(app, "wilhelmina", LONG_NAME);
}

export default [
  { name: "list", as: "agent", show: inPipeline() },
  { name: "empty", as: "newcomer", show: inPipeline() },
  { name: "no-matches", as: "agent", show: (app) => search(app, "zebra", "No matches") },
  { name: "status-filter", as: "agent", show: inPipeline("Show: Any status") },
  { name: "team", as: "manager", show: inPipeline() },
  { name: "team-offline", as: "manager", show: offline(inPipeline()) },
  { name: "detail", as: "agent", height: 1400, show: onProspect("Harbor Dental") },
  { name: "detail-won", as: "agent", show: onProspect("June Keller") },
  { name: "move", as: "agent", show: onProspect("Harbor Dental", "Stage: Proposal") },
  { name: "editor", as: "agent", height: 1100, show: onProspect("Harbor Dental", "Edit") },
  {
    name: "editor-problems",
    as: "agent",
    async show(app) {
      const [harbor] = (await app.api("GET", "/pipeline-items?search=Harbor%20Dental")).items;
      await inPipeline("Add", "New prospect")(app);
      await app.type("Phone", harbor.phone);
      await app.type("Email", "desk@");
      await app.tap("Save prospect");
    }
  },
  { name: "production", as: "agent", show: inPipeline("Production") },
  { name: "production-empty", as: "newcomer", show: inPipeline("Production") },
  { name: "production-editor", as: "agent", show: inPipeline("Add", "Record production") },
  { name: "call-outcome", as: "agent", show: onProspect("Nora Ellison", "Call") },
  editScene("win", "Harbor Dental", "Stage: Proposal", "Won"),
  editScene("leaving-won", "June Keller", "Stage: Won", "Proposal"),
  editScene("call-logged", "Nora Ellison", "Call", "Left a message"),
  editScene("follow-up", "Nora Ellison", "Call", "No answer", "Follow up"),
  editScene("booking", "Nora Ellison", "Call", "Booked a meeting"),
  { name: "long-row", as: "newcomer", show: findLongProspect },
  {
    name: "long-detail",
    as: "newcomer",
    async show(app) {
      await findLongProspect(app);
      await app.tap(LONG_NAME);
    }
  }
];
