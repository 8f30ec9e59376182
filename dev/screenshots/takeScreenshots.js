import { readdir } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { runCommand } from "@fieldpace/backend/bin/runCommand.js";
import { withStage } from "./stage.js";

const USAGE = `Usage: npm run screenshots -- [subject or subject/scene ...] [--width 390,320] [--preview URL]
  --width    phone widths in points
  --preview  the address of a preview that is already running, which saves bundling one`;

const SCENES_FOLDER = new URL("scenes/", import.meta.url);
const OUTPUT_FOLDER = path.join(import.meta.dirname, "../output");

async function loadScenes(wanted) {
  const subjects = (await readdir(SCENES_FOLDER)).map((file) => path.basename(file, ".js"));
  const scenes = [];
  for (const choice of wanted.length > 0 ? wanted : subjects) {
    const [subject, name] = choice.split("/");
    if (!subjects.includes(subject)) throw new Error(`The subjects are ${subjects.join(", ")}.\n${USAGE}`);

    const { default: all } = await import(new URL(`${subject}.js`, SCENES_FOLDER));
    const chosen = all.filter((scene) => !name || scene.name === name);
    if (chosen.length === 0) throw new Error(`The ${subject} scenes are ${all.map((scene) => scene.name).join(", ")}.`);
    scenes.push(...chosen.map((scene) => ({ ...scene, subject })));
  }
  return scenes;
}

// A scene that fails still gets its picture, which shows how far it came.
async function photograph(app, scene, file) {
  try {
    await scene.show?.(app);
    await app.settle();
  } finally {
    await app.page.screenshot({ path: file });
  }
  if (app.consoleErrors.length > 0) throw new Error("The console has errors:");
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { width: { type: "string", default: "390" }, preview: { type: "string" }, help: { type: "boolean" } }
  });
  if (values.help) return console.log(USAGE);
  const widths = values.width.split(",").map(Number);
  if (!widths.every((width) => Number.isInteger(width) && width > 0)) throw new Error(USAGE);
  const scenes = await loadScenes(positionals);

  await withStage({ previewUrl: values.preview }, async (withApp) => {
    for (const scene of scenes) {
      for (const width of widths) {
        const file = path.join(OUTPUT_FOLDER, scene.subject, `${scene.name}-${width}.png`);
        try {
          await withApp({ ...scene, width }, (app) => photograph(app, scene, file));
          console.log(path.relative(".", file));
        } catch (error) {
          console.error(`FAILED ${path.relative(".", file)}\n${error.message}\n`);
          process.exitCode = 1;
        }
      }
    }
  });
});
