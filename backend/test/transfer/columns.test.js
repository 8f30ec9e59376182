import assert from "node:assert/strict";
import { test } from "node:test";
import { problemsIn, prospectsIn, read, valuesIn } from "./reading.js";

const namesIn = (file, choices) => valuesIn(file, "prospectName", choices);

test("a name in parts is put together", async () => {
  assert.deepEqual(await namesIn("Surname,Middle Name,Given name\nLee,B.,Ann\nRoy,,Bo"), ["Ann B. Lee", "Bo Roy"]);
});

test("beside a surname, a column headed Name is the first name", async () => {
  assert.deepEqual(await namesIn("Name,Surname\nAnn,Lee"), ["Ann Lee"]);
});

test("a first name beside the whole name is not added again", async () => {
  assert.deepEqual(await namesIn("Name,First name\nAnn Lee,Ann"), ["Ann Lee"]);
});

test("a company with no person names the prospect", async () => {
  assert.deepEqual(await namesIn("Name,Organization Name\nAnn,\n,Elm Bakery"), ["Ann", "Elm Bakery"]);
});

test("headings are understood behind a CRM's prefixes", async () => {
  const [prospect] = await prospectsIn("Deal: Title,Deal: Amount,Contact: Full name\nTerm life,90,Ann Lee");

  assert.deepEqual(
    [prospect.prospectName, prospect.productType, prospect.expectedValue],
    ["Ann Lee", "Term life", 9000]
  );
});

test("in a file without people, the deal's title is the name", async () => {
  assert.deepEqual(await namesIn("Deal name,Amount\nElm Bakery pensions,90"), ["Elm Bakery pensions"]);
});

test("a mobile is preferred, and another phone is taken where there is none", async () => {
  const file = "Name,Home Phone,Cell\nAnn,555-0001,555-0002\nBo,555-0003,";

  assert.deepEqual(await valuesIn(file, "phone"), ["555-0002", "555-0003"]);
});

test("a fax, an assistant's phone and a phone's label are not the prospect's phone", async () => {
  const file = "Name,Business Fax,Assistant's Phone,Phone 1 - Label\nAnn,555-0001,555-0002,Work";

  assert.deepEqual((await read(file)).mapping.phone, []);
});

test("numbered columns are preferred by their numbers", async () => {
  const file = "name,e_mail_2_value,e_mail_1_value\nAnn,two@example.com,one@example.com";

  assert.deepEqual(await valuesIn(file, "email"), ["one@example.com"]);
});

test("a column headed Contact is a phone when it holds phones", async () => {
  assert.deepEqual(await valuesIn("Client,Contact\nAnn,303 555 0140", "phone"), ["303 555 0140"]);
});

test("every column of notes is kept", async () => {
  assert.deepEqual(await valuesIn("Name,Notes,Comments\nAnn,One,Two", "notes"), ["One\nTwo"]);
});

test("a short row has empty cells for the rest", async () => {
  assert.deepEqual(await valuesIn("Name,Company,Notes\nAnn\nBo,Elm,Hi", "notes"), ["", "Hi"]);
});

test("a government id is neither imported nor shown", async () => {
  const reading = await read("Name,SSN\nAnn,000-11-2222");

  assert.doesNotMatch(JSON.stringify(reading), /2222/);
});

test("a government id cannot be mapped by hand either", async () => {
  const file = "Name,Government ID Number\nAnn,000-11-2222";
  const { mapping } = await read(file);

  await assert.rejects(read(file, { mapping: { ...mapping, notes: [1] } }), /never imported/);
});

test("a file whose headings name nobody says so", async () => {
  assert.deepEqual(await problemsIn("Who,Town,Phone\nAnn,Elm,555-0001"), [
    "1: No column of names was found. Choose which column holds them."
  ]);
});

test("a file without headings keeps its first row", async () => {
  const file = "Ann Lee,303 555 0140\nBo Roy,Lead";
  const { mapping } = await read(file);

  assert.deepEqual(await namesIn(file, { mapping: { ...mapping, prospectName: [0] } }), ["Ann Lee", "Bo Roy"]);
});
