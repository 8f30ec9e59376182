import assert from "node:assert/strict";
import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import plist from "@expo/plist";
import configPlugins from "expo/config-plugins.js";
import { MOBILE_FOLDER, ROOT_FOLDER, runExpo } from "./runExpo.js";

const { XML } = configPlugins;

let folder;

// In a copy, because prebuild writes the two projects beside the app and edits its package.json.
before(async () => {
  folder = await mkdtemp(path.join(tmpdir(), "fieldpace-prebuild-"));
  for (const part of ["package.json", "app.json", "app.config.js", "plugins", "src/assets"]) {
    await cp(path.join(MOBILE_FOLDER, part), path.join(folder, part), { recursive: true });
  }
  await symlink(path.join(ROOT_FOLDER, "node_modules"), path.join(folder, "node_modules"));
  await runExpo(folder, ["prebuild", "--no-install"]);
});
after(() => rm(folder, { recursive: true }));

const read = (file) => readFile(path.join(folder, file), "utf8");
const readInfoPlist = async () => plist.default.parse(await read("ios/Fieldpace/Info.plist"));
const readAndroidXml = async (file) => XML.parseXMLAsync(await read(`android/app/src/main/${file}`));

test("a build without an HTTPS address for the API is refused", async () => {
  await assert.rejects(runExpo(folder, ["config"], "http://fieldpace.example.com"), /API's HTTPS address/);
});

test("iOS asks only for the calendar and contacts, each in our own words", async () => {
  const reasons = Object.entries(await readInfoPlist()).filter(
    // The development client adds the local network, and takes it out of a release build itself.
    ([key]) => key.endsWith("UsageDescription") && key !== "NSLocalNetworkUsageDescription"
  );

  assert.deepEqual(
    reasons.map(([key]) => key),
    ["NSCalendarsFullAccessUsageDescription", "NSCalendarsUsageDescription", "NSContactsUsageDescription"]
  );
  for (const [, reason] of reasons) assert.match(reason, /^Fieldpace /);
});

test("iOS may run the background sync", async () => {
  const info = await readInfoPlist();

  assert.ok(info.UIBackgroundModes.includes("processing"));
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, ["com.expo.modules.backgroundtask.processing"]);
});

test("iOS refuses plain HTTP beyond the local network", async () => {
  assert.equal((await readInfoPlist()).NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test("an iOS release writes a source map, as the bundle whose size is checked does", async () => {
  assert.match(await read("ios/Fieldpace.xcodeproj/project.pbxproj"), /SOURCEMAP_FILE = /);
});

test("the Android manifest asks only for the permissions that the app uses", async () => {
  const { manifest } = await readAndroidXml("AndroidManifest.xml");

  const asked = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");

  assert.deepEqual(asked.map(({ $ }) => $["android:name"].replace("android.permission.", "")).sort(), [
    "INTERNET",
    "POST_NOTIFICATIONS",
    "READ_CALENDAR",
    "READ_CONTACTS",
    "RECEIVE_BOOT_COMPLETED",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "WRITE_CALENDAR"
  ]);
});

test("Android makes no cloud backup of the app", async () => {
  const { manifest } = await readAndroidXml("AndroidManifest.xml");

  assert.equal(manifest.application[0].$["android:allowBackup"], "false");
});

test("Android copies none of the app's data to a new phone", async () => {
  const { manifest } = await readAndroidXml("AndroidManifest.xml");
  const resource = manifest.application[0].$["android:dataExtractionRules"].replace("@", "");

  const [transfer] = (await readAndroidXml(`res/${resource}.xml`))["data-extraction-rules"]["device-transfer"];

  assert.deepEqual(
    transfer.exclude.map(({ $ }) => $.domain),
    ["root", "file", "database", "sharedpref", "external"]
  );
});

test("Android's storage limit is raised to 200 MB", async () => {
  assert.match(await read("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=200$/m);
});
