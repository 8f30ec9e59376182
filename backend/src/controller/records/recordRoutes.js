import { Router } from "express";
import taskController from "../tasks/taskController.js";
import handoverController from "./handoverController.js";
import historyController from "./historyController.js";
import syncController from "./syncController.js";

export default function recordRoutes(context) {
  return Router().use(
    syncController(context),
    taskController(context),
    historyController(context),
    handoverController(context)
  );
}
