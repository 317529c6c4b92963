import { buildContactRows, filterContactRows } from "../../../utils/contactRows";

function buildContact(name, ...numbers) {
  return { id: name, name, phones: numbers.map((number) => ({ number })) };
}

test.each(["(415) 555-0134", "415.555.0134", "+1 415 555 0134", "\u202a415-555-0134\u202c"])(
  "normalizes the saved number %j",
  (number) => {
    expect(buildContactRows([buildContact("Ben", number)])).toMatchObject([
      { phoneNumber: "+14155550134", displayNumber: "(415) 555-0134" },
    ]);
  },
);

test("lists each distinct number of a contact once", () => {
  const rows = buildContactRows([
    buildContact("Grace", "4155550167", "415-555-0167", "4155550168"),
  ]);

  expect(rows.map((row) => row.phoneNumber)).toEqual(["+14155550167", "+14155550168"]);
});

test("lists a contact with an incomplete number as unselectable", () => {
  expect(buildContactRows([buildContact("Dr. Patel", "555-0142")])).toMatchObject([
    { phoneNumber: null, displayNumber: "555-0142" },
  ]);
});

test("names an unnamed contact by its number", () => {
  expect(buildContactRows([buildContact(null, "415-555-0134")])[0].name).toBe("415-555-0134");
});

test("omits a contact with neither name nor number", () => {
  expect(buildContactRows([buildContact(null)])).toEqual([]);
});

test("sorts names regardless of case and accents", () => {
  const rows = buildContactRows(["Zoe", "ben", "Ángel"].map((name) => buildContact(name)));

  expect(rows.map((row) => row.name)).toEqual(["Ángel", "ben", "Zoe"]);
});

test.each(["jose", "RAMIREZ jo", "555-0119", "(415) 555-011"])("finds a contact by %j", (query) => {
  const rows = buildContactRows([
    buildContact("José Ramírez", "4155550119"),
    buildContact("Ben Carter", "4155550134"),
  ]);

  expect(filterContactRows(rows, query).map((row) => row.name)).toEqual(["José Ramírez"]);
});
