import { openReports, rowsOf } from "../reports/reportHelpers";
import { create, newFirm } from "../support/newFirm";
import { addActivityGoal, addDoneTask } from "../support/records";

test("check 11, report export: the team's PDF, with activity, production and goal tables, opens the share sheet", async () => {
  const { manager, agent, colleague, types } = await newFirm();
  await addActivityGoal(agent, { target: 2 });
  await addDoneTask(agent, types.Call, "2027-01-05");
  await addDoneTask(colleague, types.Call, "2027-01-06");
  await create(colleague, "/production", { amount: 250_000, date: "2027-01-06", productType: "Term life" });

  const phone = await openReports(manager);
  await phone.tap("Export PDF");

  const [pdf] = phone.device.documents.shared;
  expect(pdf).toMatchObject({ mimeType: "application/pdf", fileName: "Report-North-2027-01-01-to-2027-01-31.pdf" });
  expect(pdf.html).toMatch(/Test Advisors.*North.*1 January 2027 to 31 January 2027/s);
  expect(rowsOf(pdf.html)).toEqual(
    expect.arrayContaining([
      "Call | 2",
      "Term life | 1 | $2,500.00",
      "Ana Agent | Weekly work | 4–10 Jan | 1 / 2 | 50% | On pace"
    ])
  );
});
