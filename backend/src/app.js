import compression from "compression";
import express from "express";
import helmet from "helmet";
import authController from "./controller/accounts/authController.js";
import errorHandler from "./controller/errorHandler.js";
import healthController from "./controller/healthController.js";
import requestLog from "./controller/requestLog.js";
import signedInRoutes from "./controller/signedInRoutes.js";
import requireSignIn from "./security/requireSignIn.js";
import { invalid, notFound } from "./service/errors.js";

function ownHeaders({ now }) {
  return (req, res, next) => {
    // The phone corrects its clock by this, and takes an answer without it for a proxy's or a hotel's.
    res.set("Fieldpace-Time", now().toISOString());
    // A phone's HTTP cache would otherwise keep clients' details on disk after signing out.
    res.set("Cache-Control", "no-store");
    next();
  };
}

// Every field of a PATCH is optional, so a body that was never read would be answered as if it had been saved.
function requireReadChanges(req, res, next) {
  if (req.method === "PATCH" && !req.body) throw invalid({ body: "Send the changes as application/json" });
  next();
}

function unknownRoute() {
  throw notFound("There is no such route");
}

// `context` is the outside world: { db, now, settings, logger, push }.
export function createApi(context) {
  const app = express();
  app.set("trust proxy", context.settings.trustProxy);
  app.set("etag", false);
  app.use(requestLog(context), ownHeaders(context), helmet(), compression(), express.json({ limit: "256kb" }));
  app.use(healthController(context), authController(context));
  app.use(requireSignIn(context), requireReadChanges, signedInRoutes(context));
  app.use(unknownRoute, errorHandler(context));
  return app;
}
