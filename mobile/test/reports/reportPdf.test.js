import { figureColumn, table, textColumn } from "../../src/services/pdf/pdfParts";
import { fileNameOf } from "../../src/utils/fileName";
import { create, newFirm } from "../support/newFirm";
import { addActivityGoal } from "../support/records";
import { openReports, rowsOf } from "./reportHelpers";

async function exportedBy(person) {
  const phone = await openReports(person);
  await phone.tap("Export PDF");
  return phone.device.documents.shared[0];
}

test("a team named Marsk & Sons <East> prints exactly so", async () => {
  const { admin, manager, team } = await newFirm();
  await admin.patch(`/teams/${team.id}`, { name: "Marsk & Sons <East>" });

  expect((await exportedBy(manager)).html).toContain("<h1>Marsk &amp; Sons &lt;East&gt;</h1>");
});

test("nothing that users typed becomes markup", async () => {
  const { admin, manager, agent, stages, types } = await newFirm();
  const name = "<i>Slanted</i>";
  await agent.patch("/me", { name });
  for (const path of ["/organization", `/stages/${stages.New.id}`, `/activity-types/${types.Call.id}`])
    await admin.patch(path, { name });
  await addActivityGoal(agent, { title: name });
  await create(agent, "/production", { amount: 100, date: "2027-01-05", productType: name });

  const { html } = await exportedBy(manager);
  expect(html).not.toContain("<i>");
  expect(html.match(/&lt;i&gt;Slanted/g)).toHaveLength(7);
});

test("a long table repeats its header, loses no row, and ends with one total", () => {
  const rows = Array.from({ length: 60 }, (_, index) => [`Agent ${index}`, 1]);
  const blocks = table({
    title: "By agent",
    columns: [textColumn("Name"), figureColumn("Sales")],
    rows,
    total: ["Total", 60]
  });
  const printed = blocks.map((block) => rowsOf(block.source));

  expect(printed.map(([header]) => header)).toEqual(Array(5).fill("Name | Sales"));
  expect(printed.flatMap((block) => block.slice(1))).toEqual([...rows.map((row) => row.join(" | ")), "Total | 60"]);
});

test("a file name keeps its letters and drops what a file system refuses", () => {
  expect(fileNameOf(["Report", "Łucja / [East] | 50%"], "pdf")).toBe("Report-Łucja-East-50.pdf");
});

test("the longest name still gives a file that can be shared", async () => {
  const { agent } = await newFirm();
  await agent.patch("/me", { name: "𠮷".repeat(120) });

  expect((await exportedBy(agent)).fileName).toBe(`Report-${"𠮷".repeat(40)}-2027-01-01-to-2027-01-31.pdf`);
});

test("a PDF that cannot be written says so, and can be tried again", async () => {
  const phone = await openReports((await newFirm()).agent);
  phone.device.documents.isDiskFull = true;
  await phone.tap("Export PDF");
  await phone.see(/^The file could not be shared/);

  phone.device.documents.isDiskFull = false;
  await phone.tap("Export PDF");
  expect(phone.device.documents.shared).toHaveLength(1);
});

test("Export PDF waits while its share sheet is open", async () => {
  const phone = await openReports((await newFirm()).agent);
  phone.device.documents.sheetClosed = new Promise(() => {});
  await phone.tap("Export PDF");

  expect(phone.screen.getByRole("button", { name: "Export PDF" })).toBeDisabled();
});
