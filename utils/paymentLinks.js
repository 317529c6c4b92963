import { formatDecimalAmount } from "./money";

// URLSearchParams writes a space as "+", which Venmo displays literally.
function encodeQuery(parameters) {
  return Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join("&");
}

/** Escapes non-ASCII characters, because btoa accepts only Latin-1. */
function encodeBase64Json(value) {
  const asciiJson = JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
  return btoa(asciiJson);
}

/**
 * Returns the URL for the Venmo app, and the one for a device without it.
 *
 * @param {{transaction: "pay"|"charge", handle: string, amountCents: number, note: string}} options
 */
export function buildVenmoUrls({ transaction, handle, amountCents, note }) {
  const username = encodeURIComponent(handle.replace(/^@/, ""));
  const details = encodeQuery({
    amount: formatDecimalAmount(amountCents),
    note,
    audience: "private",
  });
  return {
    appUrl: `venmo://paycharge?txn=${transaction}&recipients=${username}&${details}`,
    webUrl: `https://venmo.com/${username}?txn=${transaction}&${details}`,
  };
}

/** Returns the payee link that Zelle's QR codes contain. It cannot carry an amount. */
export function buildZelleUrl({ handle, displayName }) {
  const token = handle.includes("@") ? handle : handle.replace(/\D/g, "").slice(-10);
  const data = encodeBase64Json({ name: displayName, token, action: "payment" });
  return `https://enroll.zellepay.com/qr-codes?${encodeQuery({ data })}`;
}
