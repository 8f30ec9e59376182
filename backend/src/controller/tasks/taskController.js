import { Router } from "express";
import { listTasks } from "../../service/tasks/taskListService.js";
import { taskResource } from "../../service/tasks/taskResource.js";
import recordController from "../records/recordController.js";

export default function taskController(context) {
  const router = Router();

  router.get("/tasks", async (req, res) => {
    res.json(await listTasks(context, req.user, req.query));
  });

  return router.use(recordController(context, taskResource));
}
