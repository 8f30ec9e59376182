import { Router } from "express";
import { pingDatabase } from "../config/database.js";

export default function healthController({ db }) {
  return Router().get("/health", async (req, res) => {
    await pingDatabase(db);
    res.json({ status: "ok" });
  });
}
