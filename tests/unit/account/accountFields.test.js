import {
  parseEmailAddress,
  parseVenmoHandle,
  parseZelleHandle,
} from "../../../utils/accountFields";

test.each([
  [" Ana@Example.com ", "ana@example.com"],
  ["ana+shop@mail.example.co", "ana+shop@mail.example.co"],
  ["ana@example", null],
  ["ana@example,com", null],
  ["ana torres@example.com", null],
])("parses the email address %j as %j", (text, expected) => {
  expect(parseEmailAddress(text)).toBe(expected);
});

test.each([
  ["Ana-Torres", "Ana-Torres"],
  [" @ana_t ", "ana_t"],
  ["venmo.com/ana-t?txn=pay", "ana-t"],
  ["https://account.venmo.com/u/Ana-T", "Ana-T"],
  ["https://venmo.com/code?user_id=123", null],
  ["Ana Torres", null],
  ["ana@example.com", null],
])("parses the Venmo handle %j as %j", (text, expected) => {
  expect(parseVenmoHandle(text)).toBe(expected);
});

test.each([
  ["(415) 555-0134", "4155550134"],
  ["415.555.0134", "4155550134"],
  ["\u202d+1 (415) 555\u20110134\u202c", "4155550134"],
  ["Ana@Example.com", "ana@example.com"],
  ["555-0134", null],
  ["@ana", null],
])("parses the Zelle handle %j as %j", (text, expected) => {
  expect(parseZelleHandle(text)).toBe(expected);
});
