import { moneyText } from "@fieldpace/rules/money";
import { commitmentStanding, splitCommitments } from "@fieldpace/rules/reports/commitments";
import { countText } from "../../utils/countText";
import { fileNameOf } from "../../utils/fileName";
import {
  COMMITMENT_LABELS,
  commitmentDayText,
  goalsMetText,
  keptText,
  NO_FIGURE,
  outOfText
} from "../../utils/reportText";
import { documentHtml, figureColumn, keyFigures, table, textColumn } from "./pdfParts";
import { activityTable, goalTable } from "./sharedTables";

function headlineFigures({ goals, callsPerMeeting, production }, currency) {
  return keyFigures([
    { label: "Goals met", value: goalsMetText(goals) },
    {
      label: "Calls per meeting",
      value: callsPerMeeting.own ?? NO_FIGURE,
      note: `Team ${callsPerMeeting.team ?? NO_FIGURE}`
    },
    { label: "Production", value: moneyText(production.total, currency), note: countText(production.count, "sale") }
  ]);
}

function commitmentTable({ commitments, today, ...heading }) {
  return table({
    ...heading,
    columns: [textColumn("Commitment"), figureColumn("When"), figureColumn("Status")],
    rows: commitments.map((commitment) => [
      commitment.title,
      commitmentDayText(commitment, today),
      COMMITMENT_LABELS[commitmentStanding(commitment, today)]
    ]),
    emptyText: "Nothing agreed"
  });
}

function quietTable({ count, items }, stagesById, currency) {
  return table({
    title: "Gone quiet",
    note: count > items.length && `The ${outOfText(items.length, count)} that have been quiet the longest`,
    columns: [
      textColumn("Prospect"),
      textColumn("Stage", 20),
      figureColumn("Expected value"),
      figureColumn("Quiet for")
    ],
    rows: items.map(({ prospectName, stageId, expectedValue, quietDays }) => [
      prospectName,
      stagesById[stageId]?.name,
      moneyText(expectedValue, currency),
      countText(quietDays, "day")
    ]),
    emptyText: "No prospect has gone quiet"
  });
}

export function oneOnOnePdf({ sheet, organization, stagesById, fetchedAt }) {
  const { currency } = organization;
  const { today } = sheet;
  const { reviewed, ahead } = splitCommitments(sheet.commitments, sheet.to);

  const html = documentHtml({
    firmName: organization.name,
    title: sheet.name,
    kind: "One-on-one",
    period: sheet,
    fetchedAt,
    parts: [
      headlineFigures(sheet, currency),
      commitmentTable({
        title: "Agreed last time",
        note: reviewed.length > 0 && keptText(reviewed),
        commitments: reviewed,
        today
      }),
      goalTable(sheet, currency),
      activityTable(sheet),
      quietTable(sheet.quietProspects, stagesById, currency),
      commitmentTable({ title: "Agreed for next time", commitments: ahead, today })
    ]
  });
  return { html, fileName: fileNameOf(["One-on-one", sheet.name, sheet.from, "to", sheet.to], "pdf") };
}
