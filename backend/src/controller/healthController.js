import { Router } from "express";

export default function healthController({ db }) {
  return Router().get("/health", async (req, res) => {
    await db.raw("select 1");
    res.json({ status: "ok" });
  });
}
