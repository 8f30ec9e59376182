import { unreachable } from "../fakes/network";
import { newFirm } from "../support/newFirm";
import { LIST, openFile, openImport, prospectsOf } from "./importHelpers";

let agent;
beforeEach(async () => {
  ({ agent } = await newFirm());
});

function interceptImport(phone, handler) {
  const isImport = (request) => request.method === "post" && request.url === "/imports";
  phone.device.network.intercept((request, send) => (isImport(request) ? handler(request, send) : send()));
}

test("the prospects of a chosen file reach the Pipeline tab", async () => {
  const phone = await openFile(agent, LIST);

  await phone.tap("Import 2 prospects");
  await phone.tap("Open the pipeline");

  expect(await phone.see("Call Bo Roy")).toBeOnTheScreen();
});

test("an import shows its progress while the server saves", async () => {
  const phone = await openFile(agent, LIST);
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  interceptImport(phone, (request, send) => send().finally(() => answered));

  await phone.tap("Import 2 prospects");

  expect(await phone.see("Saving 2 prospects…")).toBeOnTheScreen();
  answer();
  await phone.see("2 prospects imported");
});

test("an import whose answer was lost is not made twice by trying again", async () => {
  const phone = await openFile(agent, LIST);
  interceptImport(phone, (request, send) => send().then(() => Promise.reject(unreachable(request))));
  await phone.tap("Import 2 prospects");
  await phone.see(/safe to try again/);
  phone.device.network.intercept(null);

  await phone.tap("Import 2 prospects");

  await phone.see("2 prospects imported");
  expect(await prospectsOf(agent)).toHaveLength(2);
});

test("an earlier import can be found and undone", async () => {
  await agent.post("/imports?fileName=seminar.csv", Buffer.from(LIST));
  const phone = await openImport(agent);

  await phone.tap("Undo seminar.csv");
  await phone.see(/This deletes 2 prospects/);
  await phone.tap("Undo import");

  await phone.see("Undone");
  expect(await prospectsOf(agent)).toEqual([]);
});

test("a file that was imported before has nothing new", async () => {
  await agent.post("/imports", Buffer.from(LIST));

  const phone = await openFile(agent, LIST);

  await phone.see("Nothing new in this file");
  expect(phone.screen.getByRole("button", { name: "Nothing to import" })).toBeDisabled();
});

test("a PDF is refused by name, and another file can be chosen", async () => {
  const phone = await openFile(agent, "%PDF-1.7");
  await phone.see(/This file is a PDF/);

  phone.device.files.choose("list.csv", LIST);
  await phone.tap("Choose another file");

  expect(await phone.see("2 prospects ready")).toBeOnTheScreen();
});

test("a file past the limit is refused without being sent", async () => {
  const phone = await openFile(agent, Buffer.alloc(10 * 1024 * 1024 + 1));

  await phone.see("That file is too large: the limit is 10 MB.");
  expect(phone.device.network.requests.map(({ url }) => url)).not.toContain("/imports/preview");
});

test("a file that the phone cannot open says what to do", async () => {
  const phone = await openFile(agent, new Error("FileNotFoundException"));

  expect(await phone.see(/Download it to this phone/)).toBeOnTheScreen();
});

test("a file chosen offline is read once there is a connection", async () => {
  const phone = await openImport(agent);
  phone.goOffline();
  phone.device.files.choose("list.csv", LIST);
  await phone.tap("Choose a file");
  await phone.see("list.csv was not read");

  phone.goOnline();
  await phone.tap("Try again");

  expect(await phone.see("2 prospects ready")).toBeOnTheScreen();
});
