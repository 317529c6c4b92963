import { parsePhoneNumberFromString } from "libphonenumber-js";

import { normalizeForMatching } from "./text";

const DEFAULT_COUNTRY = "US";
const DEFAULT_CALLING_CODE = "1";
const PHONE_QUERY_PATTERN = /^[\s()+.-]*\d[\d\s()+.-]*$/;

const nameCollator = new Intl.Collator();

/**
 * @typedef {object} ContactRow
 * @property {string} key
 * @property {string} name
 * @property {string} searchKey
 * @property {string | null} phoneNumber In E.164; null when the contact has no complete number.
 * @property {string | null} displayNumber Null when the contact has no number at all.
 */

function parseCompleteNumbers(phones) {
  const numbersByE164 = new Map();
  for (const { number, label } of phones) {
    const parsedNumber = parsePhoneNumberFromString(number, DEFAULT_COUNTRY);
    if (parsedNumber?.isPossible()) {
      const isDomestic = parsedNumber.countryCallingCode === DEFAULT_CALLING_CODE;
      numbersByE164.set(parsedNumber.number, {
        phoneNumber: parsedNumber.number,
        displayNumber: parsedNumber.format(isDomestic ? "NATIONAL" : "INTERNATIONAL"),
        label,
      });
    }
  }
  return [...numbersByE164.values()];
}

function buildRowsOfContact(contact) {
  const firstSavedNumber = contact.phones[0]?.number ?? null;
  const name = contact.name || firstSavedNumber;
  if (!name) {
    return [];
  }
  const completeNumbers = parseCompleteNumbers(contact.phones);
  const numbers =
    completeNumbers.length > 0
      ? completeNumbers
      : [{ phoneNumber: null, displayNumber: firstSavedNumber }];
  return numbers.map((number) => ({
    ...number,
    key: `${contact.id}:${number.phoneNumber}`,
    name,
    searchKey: normalizeForMatching(name),
  }));
}

/**
 * Returns one row per distinct number of each contact, sorted by name.
 *
 * @returns {ContactRow[]}
 */
export function buildContactRows(contacts) {
  return contacts
    .flatMap(buildRowsOfContact)
    .sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** Returns the rows whose number contains `query`, or whose name contains each of its words. */
export function filterContactRows(rows, query) {
  if (PHONE_QUERY_PATTERN.test(query)) {
    const digits = query.replace(/\D/g, "");
    return rows.filter((row) => row.phoneNumber?.includes(digits));
  }
  const words = normalizeForMatching(query).split(" ");
  return rows.filter((row) => words.every((word) => row.searchKey.includes(word)));
}
