import { moneyText, numberText } from "@fieldpace/rules/money";
import { sumOf } from "@fieldpace/rules/rows";
import { fileNameOf } from "../../utils/fileName";
import {
  agentNameText,
  changeText,
  goalsMetText,
  hasActivity,
  NO_ACTIVITY,
  outOfText,
  productTypeText,
  shareText
} from "../../utils/reportText";
import { documentHtml, figureColumn, keyFigures, notice, table, textColumn } from "./pdfParts";
import { activityTable, goalTable } from "./sharedTables";

const AGENT_COLUMNS = [
  textColumn("Agent"),
  figureColumn("Activities", 9),
  figureColumn("Dials", 8),
  figureColumn("Conversations", 13),
  figureColumn("Bookings", 9),
  figureColumn("Tasks done", 15),
  figureColumn("Sales", 7),
  figureColumn("Production", 17)
];

function headlineFigures({ production, activity, tasks, goals, previous }, currency) {
  const activityCount = sumOf(activity, "count");

  return keyFigures([
    {
      label: "Production",
      value: moneyText(production.total, currency),
      note: changeText(production.total, previous.production, previous)
    },
    {
      label: "Activities",
      value: numberText(activityCount),
      note: changeText(activityCount, previous.activity, previous)
    },
    { label: "Due tasks done", value: outOfText(tasks.completed, tasks.due) },
    { label: "Goals met", value: goalsMetText(goals) }
  ]);
}

function productionTable({ production, products }, currency) {
  const figuresOf = ({ count, total }) => [numberText(count), moneyText(total, currency)];

  return table({
    title: "Production",
    columns: [textColumn("Product type"), figureColumn("Sales"), figureColumn("Amount")],
    rows: products.map((product) => [productTypeText(product.productType), ...figuresOf(product)]),
    total: ["Total", ...figuresOf(production)],
    emptyText: "No sales in this period"
  });
}

function conversionTable({ conversion }) {
  return table({
    title: "Conversion by stage",
    note: "Prospects that first reached the stage in this period, followed to date",
    columns: [textColumn("Stage"), figureColumn("Reached"), figureColumn("Moved on"), figureColumn("Conversion")],
    rows: conversion.map(({ name, reached, advanced }) => [
      name,
      numberText(reached),
      numberText(advanced),
      shareText(advanced, reached)
    ])
  });
}

function agentTable(report, currency) {
  const figuresOf = ({ activity, calls, tasks, production }) => [
    ...[sumOf(activity, "count"), calls.dials, calls.conversations, calls.bookings].map(numberText),
    outOfText(tasks.completed, tasks.due),
    numberText(production.count),
    moneyText(production.total, currency)
  ];

  return table({
    title: "By agent",
    columns: AGENT_COLUMNS,
    rows: report.agents.map((agent) => [agentNameText(agent), ...figuresOf(agent)]),
    total: ["Total", ...figuresOf(report)],
    emptyText: "No agents"
  });
}

export function reportPdf({ report, scope, organization, fetchedAt }) {
  const { currency } = organization;
  const ownerNames = scope.isTeam ? new Map(report.agents.map(({ userId, name }) => [userId, name])) : null;

  const html = documentHtml({
    firmName: organization.name,
    title: scope.name,
    kind: "Activity and production report",
    period: report,
    fetchedAt,
    parts: [
      headlineFigures(report, currency),
      !hasActivity(report) && notice(NO_ACTIVITY),
      activityTable(report),
      productionTable(report, currency),
      conversionTable(report),
      scope.isTeam && agentTable(report, currency),
      goalTable(report, currency, ownerNames)
    ]
  });
  return { html, fileName: fileNameOf(["Report", scope.name, report.from, "to", report.to], "pdf") };
}
