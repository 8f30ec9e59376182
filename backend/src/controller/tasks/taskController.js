import { taskListQuery } from "@fieldpace/rules/validation/task";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { listTasks } from "../../service/tasks/taskListService.js";
import { taskResource } from "../../service/tasks/taskResource.js";
import recordController from "../records/recordController.js";

export default function taskController(context) {
  const router = Router();

  router.get("/tasks", async (req, res) => {
    res.json(await listTasks(context, req.user, parseInput(taskListQuery, req.query)));
  });

  return router.use(recordController(context, taskResource));
}
