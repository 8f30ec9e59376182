import assert from "node:assert/strict";
import { test } from "node:test";
import { check } from "../src/validation/check.js";
import { dayField, emailField, requiredText, timeField } from "../src/validation/fields.js";

const title = requiredText("Enter a title");
const messageFor = (field, input) => check(field, input).fields?.body;

test("a title of spaces counts as missing", () => {
  assert.equal(messageFor(title, "   "), "Enter a title");
});

test("a title of 120 emoji fits", () => {
  assert.deepEqual(check(title, "🎯".repeat(120)), { value: "🎯".repeat(120) });
});

test("a title of 121 characters is refused with the limit", () => {
  assert.equal(messageFor(title, "a".repeat(121)), "Use at most 120 characters");
});

test("a NUL character is refused", () => {
  assert.equal(messageFor(title, "Call\0"), "Remove the character that cannot be saved");
});

test("half an emoji is refused", () => {
  assert.equal(messageFor(title, "Call \ud83c"), "Remove the character that cannot be saved");
});

test("an email loses its case and surrounding spaces", () => {
  assert.deepEqual(check(emailField, " Dana@Example.com "), { value: "dana@example.com" });
});

test("30 February is no day", () => {
  assert.equal(messageFor(dayField, "2027-02-30"), "Choose a date");
});

test("a time with an offset is kept in UTC", () => {
  assert.deepEqual(check(timeField, "2027-01-31T17:30:00-08:00"), { value: "2027-02-01T01:30:00.000Z" });
});
