import { amountText } from "@fieldpace/rules/money";
import {
  findGoalBatch,
  findProductionBatch,
  findProspectBatch,
  findTaskBatch
} from "../../repository/transfer/exportRepository.js";
import { readPhone } from "./reading/values.js";
import { NEEDS_TEXT_MARK } from "./textMark.js";

// "2500.00", which a spreadsheet can add up.
function plainAmount(amount, currency) {
  return amountText(amount, currency).replaceAll(",", "");
}

// "leftMessage" gives "Left message".
function inWords(value) {
  if (!value) return "";
  return value[0].toUpperCase() + value.slice(1).replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

// The phone field is free text. What an import would otherwise shorten or refuse is marked, so that it comes back whole.
function phoneCell(phone) {
  const survives = phone === "" || NEEDS_TEXT_MARK.test(phone) || readPhone(phone).value === phone;
  return survives ? phone : `'${phone}`;
}

function goalFigure(goal, figure, currency) {
  return goal.metric === "productionAmount" ? plainAmount(figure, currency) : figure;
}

// Each table's columns are its headings, with a function of (record, currency) for each cell.

const prospects = {
  collection: "pipelineItems",
  findBatch: findProspectBatch,
  columns: {
    Name: (prospect) => prospect.prospectName,
    Company: (prospect) => prospect.company,
    Phone: (prospect) => phoneCell(prospect.phone),
    Email: (prospect) => prospect.email,
    Product: (prospect) => prospect.productType,
    "Expected value": (prospect, currency) => plainAmount(prospect.expectedValue, currency),
    Currency: (prospect, currency) => currency,
    Stage: (prospect) => prospect.stage,
    Owner: (prospect) => prospect.owner,
    "Owner email": (prospect) => prospect.ownerEmail,
    Added: (prospect) => prospect.added,
    Notes: (prospect) => prospect.notes
  }
};

const tasks = {
  collection: "tasks",
  findBatch: findTaskBatch,
  columns: {
    Title: (task) => task.title,
    "Activity type": (task) => task.activityType,
    Status: (task) => inWords(task.status),
    Due: (task) => task.due,
    Minutes: (task) => (task.isTally ? "" : task.durationMin),
    "Completed on": (task) => task.completedOn,
    Outcome: (task) => inWords(task.outcome),
    Prospect: (task) => task.prospectName,
    Goal: (task) => task.goal,
    Owner: (task) => task.owner,
    "Owner email": (task) => task.ownerEmail,
    Notes: (task) => task.notes
  }
};

const production = {
  collection: "production",
  findBatch: findProductionBatch,
  columns: {
    Date: (sale) => sale.date,
    Amount: (sale, currency) => plainAmount(sale.amount, currency),
    Currency: (sale, currency) => currency,
    Product: (sale) => sale.productType,
    Prospect: (sale) => sale.prospectName,
    Owner: (sale) => sale.owner,
    "Owner email": (sale) => sale.ownerEmail
  }
};

const goals = {
  collection: "goals",
  findBatch: findGoalBatch,
  columns: {
    Title: (goal) => goal.title,
    Metric: (goal) => inWords(goal.metric),
    "Activity type": (goal) => goal.activityType,
    Target: (goal, currency) => goalFigure(goal, goal.target, currency),
    Actual: (goal, currency) => goalFigure(goal, goal.actual, currency),
    Currency: (goal, currency) => (goal.metric === "productionAmount" ? currency : ""),
    Start: (goal) => goal.startDate,
    End: (goal) => goal.endDate,
    Status: (goal) => inWords(goal.statusNow),
    "Repeats every": (goal) => inWords(goal.repeat),
    Owner: (goal) => goal.owner,
    "Owner email": (goal) => goal.ownerEmail
  }
};

export const EXPORT_TABLES = new Map(Object.entries({ prospects, tasks, production, goals }));
