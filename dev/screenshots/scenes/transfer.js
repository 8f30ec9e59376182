import { inSettings, offline, tapping } from "../steps.js";

const LONG_NAME =
  "The Wróbelak-Marchand Family Trust and Associated Veterinary Practices of the Greater Lakeside District";

const SEMINAR_LIST = `Autumn seminar
Client;Employer;Mobile;E-mail;Product;Premium;Status;Advisor;Table;Comments
Zoé Marchand;Marchand Florists;(303) 555-0140;zoe@marchand.example;Key person cover;3.200,00;Proposal sent;Priya;4;Wants a quote before the year ends
Seán O’Dowd;;(303) 555-0141;sean@odowd.example;Term life;850;Warm;Grace;4;
Hana Ito;Ito Architects;3,03556E+09;hana@ito.example;Group plan;ask;Contacted;JT;2;
;;(303) 555-0143;;;;;;2;
Omar Haddad;Haddad Imports;(303) 555-0144;;Annuity;12.000,00;Closed won;Priya;1;
Seán O’Dowd;;(303) 555-0141;sean@odowd.example;Term life;850;Warm;Grace;4;
Total;;;;;16.900,00;;;;
`;

const openImport = inSettings("Import prospects");
const openExport = inSettings("Export data");

async function openFile(app, name = "Autumn seminar.csv", text = SEMINAR_LIST) {
  await openImport(app);
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tap("Choose a file")]);
  await chooser.setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(text) });
  await app.settle();
}

function review(...taps) {
  return async (app) => {
    await openFile(app);
    await tapping(...taps)(app);
  };
}

export default [
  { name: "import", as: "agent", show: openImport },
  { name: "preview", as: "manager", show: review() },
  { name: "matching", as: "manager", height: 1700, show: review("Matching") },
  { name: "column-choice", as: "manager", show: review("Matching", "Phone: Mobile") },
  { name: "problems", as: "manager", height: 1100, show: review("Problems") },
  {
    name: "long-values",
    as: "agent",
    show: (app) => openFile(app, `${LONG_NAME}.csv`, `Name,Value,Stage\n${LONG_NAME},1000000000,${LONG_NAME}`)
  },
  { name: "no-names", as: "agent", show: (app) => openFile(app, "List.csv", "Who,Town,Phone\nAnn,Elm,555-0140") },
  { name: "wrong-file", as: "agent", show: (app) => openFile(app, "Brochure.pdf", "%PDF-1.7") },
  { name: "imported", as: "newcomer", show: review("Import 4 prospects") },
  { name: "undo", as: "newcomer", show: review("Import 4 prospects", "Undo Autumn seminar.csv") },
  {
    name: "export",
    as: "manager",
    async show(app) {
      await openExport(app);
      await app.tap("Export prospects");
      await app.see("Past exports");
    }
  },
  { name: "export-offline", as: "agent", show: offline(openExport) }
];
