import { once } from "node:events";
import path from "node:path";
import express from "express";
import { spawnExpo } from "../server/expo.js";

const FOLDER = path.join(import.meta.dirname, "../dist");

// Serves a development bundle of the dev entry, in which React still reports mistakes on the console.
export async function startPreview() {
  const [exitCode] = await once(spawnExpo(["export", "--platform", "web", "--dev", "--output-dir", FOLDER]), "exit");
  if (exitCode !== 0) throw new Error("Expo could not bundle the preview: see its message above.");

  const server = express().use(express.static(FOLDER)).listen(0, "127.0.0.1");
  await once(server, "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => once(server.close(), "close") };
}
