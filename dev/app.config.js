import { readFileSync } from "node:fs";
import path from "node:path";

// The phone app's own settings, as a development build that installs beside the released app and also opens in a browser.
export default function devConfig({ projectRoot }) {
  const settings = readFileSync(path.join(projectRoot, "../mobile/app.json"), "utf8");
  const { expo } = JSON.parse(settings.replaceAll('"./', '"../mobile/'));
  return {
    ...expo,
    name: `${expo.name} Dev`,
    slug: `${expo.slug}-dev`,
    platforms: [...expo.platforms, "web"],
    ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
    android: { ...expo.android, package: `${expo.android.package}.dev` },
    web: { favicon: expo.icon }
  };
}
