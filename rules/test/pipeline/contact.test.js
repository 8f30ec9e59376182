import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { callLink, emailLink, isSamePhone, textLink } from "../../src/pipeline/contact.js";

test("a call link holds the number without its punctuation", () => {
  assert.equal(callLink("+1 (303) 555-0142"), "tel:+13035550142");
  assert.equal(callLink("303\u00a0555\u20110142"), "tel:3035550142");
});

test("words around a number are not dialled", () => {
  assert.equal(callLink("Line 2: 555-0142, after 5"), "tel:5550142");
});

test("an extension is dialled after a pause, and left out of a text", () => {
  assert.equal(callLink("555-0142 ext. 12"), "tel:5550142,12");
  assert.equal(textLink("555-0142 x12"), "sms:5550142");
});

test("the bracketed zero of an international number is not dialled", () => {
  assert.equal(callLink("+44 (0)20 7946 0018"), "tel:+442079460018");
});

test("a phone field without a number has no link", () => {
  assert.equal(callLink("ask reception"), null);
  assert.equal(textLink(""), null);
});

test("nothing typed in a phone field becomes a dial code or a parameter", () => {
  const phone = fc.string({ unit: fc.constantFrom(..."0123456789 +*#?&=;,%x()-/body") });
  fc.assert(
    fc.property(phone, (text) =>
      /^(tel:\+?\d+(,\d+)?|null) (sms:\+?\d+|null)$/.test(`${callLink(text)} ${textLink(text)}`)
    ),
    { seed: 3, numRuns: 500, examples: [["*21*5550142#"], ["5550142?body=hello"]] }
  );
});

test("an email address cannot add a subject or a copy to its link", () => {
  assert.equal(emailLink("kim+a?cc=b&x@quill.example"), "mailto:kim%2Ba%3Fcc%3Db%26x@quill.example");
});

test("a phone is the same with or without its country code", () => {
  assert.ok(isSamePhone("+44 20 7946 0018", "020 7946 0018"));
  assert.ok(!isSamePhone("303 555 0142", "720 555 0142"));
});

test("two extensions of one switchboard are different phones", () => {
  assert.ok(!isSamePhone("303 555 0142 x11", "303 555 0142 x12"));
});

test("a half-typed phone matches nobody", () => {
  assert.ok(!isSamePhone("0142", "303 555 0142"));
});
