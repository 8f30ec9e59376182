import { teamSchema } from "@fieldpace/rules/validation/organization";
import { Router } from "express";
import { parseInput } from "../../service/errors.js";
import { addTeam, editTeam, listTeams } from "../../service/organization/teamService.js";
import { keyOf, pathId } from "../requestParts.js";
import { pageOfList, parseNewEntry } from "./listRequests.js";

const changesSchema = teamSchema.partial();

export default function teamController(context) {
  const router = Router();

  router.get("/teams", async (req, res) => {
    res.json(pageOfList(req, await listTeams(context, req.user)));
  });

  router.post("/teams", async (req, res) => {
    res.status(201).json(await addTeam(context, req.user, keyOf(req), parseNewEntry(teamSchema, req)));
  });

  router.patch("/teams/:id", async (req, res) => {
    res.json(await editTeam(context, req.user, keyOf(req), pathId(req), parseInput(changesSchema, req.body)));
  });

  return router;
}
