import { Router } from "express";
import exportController from "./exportController.js";
import importController from "./importController.js";

export default function transferRoutes(context) {
  return Router().use(importController(context), exportController(context));
}
