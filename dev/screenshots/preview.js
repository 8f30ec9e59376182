import { once } from "node:events";
import path from "node:path";
import express from "express";
import { spawnExpo } from "../server/expo.js";

const FOLDER = path.join(import.meta.dirname, "../dist");

// Serves a development bundle of the dev entry, in which React still reports mistakes on the console.
export async function startPreview() {
  // Under the test runner, standard output carries the results, so Expo must not write to it.
  const stdio = ["ignore", "ignore", "inherit"];
  const expo = spawnExpo(["export", "--platform", "web", "--dev", "--output-dir", FOLDER], { stdio });
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0) throw new Error("Expo could not bundle the preview: see its message above.");

  const server = express().use(express.static(FOLDER)).listen(0, "127.0.0.1");
  await once(server, "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => once(server.close(), "close") };
}
