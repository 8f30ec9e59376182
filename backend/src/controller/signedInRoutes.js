import { Router } from "express";
import meController from "./accounts/meController.js";
import goalController from "./goals/goalController.js";
import handoverController from "./handover/handoverController.js";
import historyController from "./history/historyController.js";
import deviceController from "./notifications/deviceController.js";
import notificationController from "./notifications/notificationController.js";
import activityTypeController from "./organization/activityTypeController.js";
import inviteController from "./organization/inviteController.js";
import organizationController from "./organization/organizationController.js";
import stageController from "./organization/stageController.js";
import teamController from "./organization/teamController.js";
import userController from "./organization/userController.js";
import productionController from "./pipeline/productionController.js";
import prospectController from "./pipeline/prospectController.js";
import stageChangeController from "./pipeline/stageChangeController.js";
import syncController from "./records/syncController.js";
import reportController from "./reports/reportController.js";
import taskController from "./tasks/taskController.js";
import exportController from "./transfer/exportController.js";
import importController from "./transfer/importController.js";

// Express tries these in order, so what phones call most comes first.
export default function signedInRoutes(context) {
  return Router().use(
    syncController(context),
    taskController(context),
    goalController(context),
    prospectController(context),
    stageChangeController(context),
    productionController(context),
    reportController(context),
    notificationController(context),
    deviceController(context),
    historyController(context),
    handoverController(context),
    importController(context),
    exportController(context),
    meController(context),
    organizationController(context),
    userController(context),
    teamController(context),
    activityTypeController(context),
    stageController(context),
    inviteController(context)
  );
}
