import { Router } from "express";
import activityTypeController from "./activityTypeController.js";
import inviteController from "./inviteController.js";
import organizationController from "./organizationController.js";
import stageController from "./stageController.js";
import teamController from "./teamController.js";
import userController from "./userController.js";

export default function organizationRoutes(context) {
  return Router().use(
    organizationController(context),
    userController(context),
    teamController(context),
    activityTypeController(context),
    stageController(context),
    inviteController(context)
  );
}
