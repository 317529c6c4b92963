import { I18n } from "i18n-js";

import en from "./en";
import es from "./es";

const NUMBER_FORMATS = { en: new Intl.NumberFormat("en-US"), es: new Intl.NumberFormat("es-US") };

function formatNumericValues(values) {
  const numberFormat = NUMBER_FORMATS[values.locale];
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === "number" ? numberFormat.format(value) : value,
    ]),
  );
}

const i18n = new I18n({ en, es });
const { interpolate } = i18n;
// Interpolation follows plural selection, which needs `count` as a number.
i18n.interpolate = (instance, message, values) =>
  interpolate(instance, message, formatNumericValues(values));

function createTranslator(locale) {
  return (key, values) => i18n.t(key, { ...values, locale });
}

const TRANSLATORS = { en: createTranslator("en"), es: createTranslator("es") };

/** Returns `t(key, values)` for `language`. A `count` value selects the `one` or `other` form. */
export function getTranslator(language) {
  return TRANSLATORS[language];
}

/** Translates an API error, using the `errors` group of whichever subject defines its code. */
export function translateError(language, { code, details }) {
  const subject = Object.keys(en).find((name) => en[name].errors?.[code]);
  const key = subject ? `${subject}.errors.${code}` : "common.errors.serverError";
  return getTranslator(language)(key, details);
}
