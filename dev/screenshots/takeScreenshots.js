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

async function savePicture(app, scene) {
  const file = path.join(OUTPUT_FOLDER, scene.subject, `${scene.name}-${app.page.viewportSize().width}.png`);
  await app.page.screenshot({ path: file });
  console.log(path.relative(".", file));
}

async function photograph(app, scene, otherWidths) {
  try {
    await scene.show?.(app);
    await app.settle();
  } finally {
    // A scene that fails still gets its picture, which shows how far it came.
    await savePicture(app, scene);
  }
  for (const width of otherWidths) {
    await app.resize({ width, height: scene.height });
    await app.settle();
    await savePicture(app, scene);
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
      try {
        await withApp({ ...scene, width: widths[0] }, (app) => photograph(app, scene, widths.slice(1)));
      } catch (error) {
        console.error(`FAILED ${scene.subject}/${scene.name}\n${error.message}\n`);
        process.exitCode = 1;
      }
    }
  });
});
