/** Parsers for the text input of account forms. Each returns null for invalid text. */

// Contacts and mail apps wrap copied text in invisible direction and zero-width marks.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([^\s@.,]+\.)+[a-z]{2,}$/;
const VENMO_PROFILE_URL = /^(?:https?:\/\/)?(?:\w+\.)?venmo\.com\/(?!code\b)(?:u\/)?([^/?#]+)/i;
const VENMO_HANDLE_PATTERN = /^[A-Za-z0-9_-]{2,30}$/;
const US_PHONE_PATTERN = /^(?:\+?1)?([2-9]\d{9})$/;

function cleanText(text) {
  return text.replace(INVISIBLE_CHARACTERS, "").trim();
}

export function parseEmailAddress(text) {
  const email = cleanText(text).toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}

/** Accepts a username with or without "@", or a link to a Venmo profile. */
export function parseVenmoHandle(text) {
  const cleanedText = cleanText(text);
  const handle = (cleanedText.match(VENMO_PROFILE_URL)?.[1] ?? cleanedText).replace(/^@\s*/, "");
  return VENMO_HANDLE_PATTERN.test(handle) ? handle : null;
}

/** Returns an email address, or a US phone number as ten digits. */
export function parseZelleHandle(text) {
  const digits = cleanText(text).replace(/[\s().\u2010-\u2015-]/g, "");
  return parseEmailAddress(text) ?? digits.match(US_PHONE_PATTERN)?.[1] ?? null;
}

export function formatZelleHandle(handle) {
  return handle.replace(/^(\d{3})(\d{3})(\d{4})$/, "($1) $2-$3");
}
