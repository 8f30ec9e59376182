import { Router } from "express";
import productionController from "./productionController.js";
import prospectController from "./prospectController.js";
import stageChangeController from "./stageChangeController.js";

export default function pipelineRoutes(context) {
  return Router().use(prospectController(context), stageChangeController(context), productionController(context));
}
