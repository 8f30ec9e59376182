import { Router } from "express";
import taskController from "../tasks/taskController.js";
import syncController from "./syncController.js";

export default function recordRoutes(context) {
  return Router().use(syncController(context), taskController(context));
}
