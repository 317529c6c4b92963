import { MAX_AMOUNT_CENTS } from "../config/limits";

const CENTS_PER_DOLLAR = 100;

// A comma is a thousands separator before three digits, and a decimal separator before one or two.
const PRICE_PATTERNS = [
  /^(\d{1,12})(?:[.,](\d{0,2}))?$/,
  /^()[.,](\d{1,2})$/,
  /^([1-9]\d{0,2}(?:,\d{3}){1,3})(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){1,3}),(\d{1,2})$/,
];

// en-US and es-US write dollars identically, so one formatter serves both languages.
const DOLLAR_FORMAT = new Intl.NumberFormat("en-US", { style: "currency", currency: "USD" });

/** Parses a typed dollar amount into integer cents. Returns null if `text` is not an amount. */
export function parsePriceCents(text) {
  const amountText = text.trim().replace(/^\$\s*|\s*\$$/, "");
  const match = PRICE_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match) {
    return null;
  }
  const [, dollars, fraction = ""] = match;
  return Number(dollars.replace(/\D/g, "")) * CENTS_PER_DOLLAR + Number(fraction.padEnd(2, "0"));
}

/** Formats 123450 as "$1,234.50". */
export function formatCents(cents) {
  return DOLLAR_FORMAT.format(cents / CENTS_PER_DOLLAR);
}

/** Formats 123450 as "1234.50", for inputs and payment links. */
export function formatDecimalAmount(cents) {
  return (cents / CENTS_PER_DOLLAR).toFixed(2);
}

/** Returns `{cents}`, which is null for blank `text`, or `{errorMessage}`. */
export function validatePriceText(text, t) {
  const cents = parsePriceCents(text);
  const isBlank = /^[\s$]*$/.test(text);
  if (cents === null && !isBlank) {
    return { errorMessage: t("settlements.price.invalid") };
  }
  if (cents > MAX_AMOUNT_CENTS) {
    return {
      errorMessage: t("settlements.price.tooLarge", { limit: formatCents(MAX_AMOUNT_CENTS) }),
    };
  }
  return { cents };
}

/** Adds `amounts`, counting null as zero. */
export function sumCents(amounts) {
  return amounts.reduce((sum, cents) => sum + (cents ?? 0), 0);
}
