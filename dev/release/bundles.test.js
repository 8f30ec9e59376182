import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { before, test } from "node:test";
import { DEMO_PASSWORD } from "../demo/logins.js";
import { MOBILE_FOLDER, RELEASE_API_URL, runExpo } from "./runExpo.js";

const LARGEST_BUNDLE_BYTES = 6_000_000;

before(() => runExpo(MOBILE_FOLDER, ["export", "--platform", "ios", "--platform", "android", "--source-maps"]));

function readExported(file) {
  return readFileSync(path.join(MOBILE_FOLDER, "dist", file));
}

function readBundle(platform) {
  const { bundle } = JSON.parse(readExported("metadata.json")).fileMetadata[platform];
  return { bytes: readExported(bundle), sources: JSON.parse(readExported(`${bundle}.map`)).sources };
}

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle holds only the app, the rules and libraries`, () => {
    const ours = readBundle(platform).sources.filter(
      (source) => source.startsWith("/") && !source.includes("/node_modules/")
    );

    const places = new Set(ours.map((source) => source.split("/").slice(1, 3).join("/")));

    assert.deepEqual([...places].sort(), ["mobile/index.js", "mobile/src", "rules/src"]);
  });

  test(`the ${platform} bundle holds no browser library`, () => {
    const browserSources = readBundle(platform).sources.filter((source) =>
      /\/(react-native-web|react-dom)\//.test(source)
    );

    assert.deepEqual(browserSources, []);
  });

  test(`the ${platform} bundle holds no test login`, () => {
    assert.equal(readBundle(platform).bytes.includes(DEMO_PASSWORD), false);
  });

  test(`the ${platform} bundle holds the address that it was built with`, () => {
    assert.ok(readBundle(platform).bytes.includes(RELEASE_API_URL));
  });

  test(`the ${platform} bundle is under 6 MB`, (t) => {
    const { length } = readBundle(platform).bytes;

    t.diagnostic(`${(length / 1_000_000).toFixed(2)} MB of Hermes bytecode`);
    assert.ok(length < LARGEST_BUNDLE_BYTES, `It has ${length} bytes`);
  });
}
