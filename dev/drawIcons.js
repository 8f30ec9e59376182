// Draws the app's icons into mobile/src/assets. Run it after changing the mark: node dev/drawIcons.js
import { writeFile } from "node:fs/promises";
import loadCanvasKit from "canvaskit-wasm/bin/full/canvaskit.js";

const GREEN = "#22c55e";
const SWEEP_DEGREES = 270;

// `ring` is the mark's width as a share of the picture's. Android's launchers crop an adaptive icon to its middle 61%.
const PICTURES = [
  { name: "icon", size: 1024, ring: 0.62, color: GREEN, background: "#05070b" },
  { name: "adaptive-icon", size: 1024, ring: 0.44, color: GREEN },
  { name: "splash", size: 1024, ring: 0.7, color: GREEN },
  { name: "notification-icon", size: 96, ring: 0.88, color: "#ffffff" }
];

const skia = await loadCanvasKit();

function draw({ size, ring, color, background = "#00000000" }) {
  const surface = skia.MakeSurface(size, size);
  const canvas = surface.getCanvas();
  canvas.clear(skia.parseColorString(background));

  const strokeWidth = size * ring * 0.2;
  const inset = (size * (1 - ring) + strokeWidth) / 2;
  const circle = skia.LTRBRect(inset, inset, size - inset, size - inset);
  const paint = new skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(skia.PaintStyle.Stroke);
  paint.setStrokeCap(skia.StrokeCap.Round);
  paint.setStrokeWidth(strokeWidth);
  paint.setColor(skia.parseColorString(color));

  canvas.drawArc(circle, -90, SWEEP_DEGREES, false, paint);
  paint.setAlphaf(0.28);
  canvas.drawOval(circle, paint);
  return surface.makeImageSnapshot().encodeToBytes();
}

for (const picture of PICTURES) {
  await writeFile(new URL(`../mobile/src/assets/${picture.name}.png`, import.meta.url), draw(picture));
}
