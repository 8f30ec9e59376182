import assert from "node:assert/strict";
import { test } from "node:test";
import { prospectMatcher } from "../src/search.js";
import { PROSPECT_DEFAULTS } from "../src/validation/pipeline.js";

const STAGES = [
  { id: "new", name: "New" },
  { id: "proposal", name: "Proposal" }
];

function finds(query, fields) {
  return prospectMatcher(query, STAGES)({ ...PROSPECT_DEFAULTS, prospectName: "Kim", stageId: "new", ...fields });
}

test("search matches part of a name in any case", () => {
  assert.ok(finds("HARB", { prospectName: "Harbor Dental" }));
  assert.ok(!finds("harb", { prospectName: "Quill Freight" }));
});

test("search covers the company, the notes and the email", () => {
  assert.ok(finds("quill", { company: "Quill Freight" }));
  assert.ok(finds("rollover", { notes: "Asked about a rollover" }));
  assert.ok(finds("@marsk", { email: "tobin@marsk.example" }));
});

test("search matches the name of the prospect's stage", () => {
  assert.ok(finds("propos", { stageId: "proposal" }));
  assert.ok(!finds("propos", { stageId: "new" }));
});

test("search ignores accents on either side", () => {
  assert.ok(finds("penalto", { prospectName: "Álvaro Peñalto" }));
  assert.ok(finds("Peñalto", { prospectName: "Alvaro Penalto" }));
});

test("letters with a stroke are found by their plain form", () => {
  assert.ok(finds("lucja", { prospectName: "Łucja Wróbelak" }));
  assert.ok(finds("soren", { prospectName: "Søren" }));
});

test("a straight and a curly apostrophe find each other", () => {
  assert.ok(finds("o’varley", { prospectName: "Niall O'Varley" }));
  assert.ok(finds("o'varley", { prospectName: "Niall O’Varley" }));
});

test("a percent sign, an underscore and a backslash are only text", () => {
  assert.ok(finds("50%", { notes: "50% split" }));
  assert.ok(!finds("50%", { notes: "500 lives" }));
  assert.ok(!finds("a_b", { notes: "a-b" }));
  assert.ok(finds("c:\\", { notes: "C:\\quotes" }));
});

test("a phrase is found across a line break in the notes", () => {
  assert.ok(finds(" term  life ", { notes: "Wants term\nlife" }));
});

test("a match never runs from one field into the next", () => {
  assert.ok(!finds("kim quill", { company: "Quill Freight" }));
});

test("a phone is found however its digits are grouped", () => {
  assert.ok(finds("303 555-01", { phone: "(303) 555 0142" }));
  assert.ok(finds("5550142", { phone: "303.555.0142" }));
});

test("digits are joined up only in the phone", () => {
  assert.ok(!finds("5.00", { notes: "500 lives" }));
});

test("an empty search matches every prospect", () => {
  assert.ok(finds("  ", {}));
});
