import { buildVenmoUrls, buildZelleUrl } from "../../utils/paymentLinks";

const VENMO_OPTIONS = { transaction: "pay", handle: "@dan-kim", amountCents: 1800, note: "A run" };

function decodeZelleData(url) {
  return JSON.parse(atob(new URL(url).searchParams.get("data")));
}

test("builds a private Venmo payment with %20 for spaces and no @", () => {
  expect(buildVenmoUrls(VENMO_OPTIONS)).toEqual({
    appUrl:
      "venmo://paycharge?txn=pay&recipients=dan-kim&amount=18.00&note=A%20run&audience=private",
    webUrl: "https://venmo.com/dan-kim?txn=pay&amount=18.00&note=A%20run&audience=private",
  });
});

test("a Venmo handle cannot add parameters", () => {
  const { appUrl } = buildVenmoUrls({ ...VENMO_OPTIONS, handle: "dan&amount=999" });

  expect(new URL(appUrl).searchParams.getAll("amount")).toEqual(["18.00"]);
});

test("a Zelle link keeps a name outside Latin-1", () => {
  const url = buildZelleUrl({ handle: "rosa@example.com", displayName: "García 李 🌹" });

  expect(decodeZelleData(url)).toEqual({
    name: "García 李 🌹",
    token: "rosa@example.com",
    action: "payment",
  });
});

test("a Zelle phone number becomes ten digits", () => {
  const url = buildZelleUrl({ handle: "+1 (415) 555-0134", displayName: "Rosa" });

  expect(decodeZelleData(url).token).toBe("4155550134");
});
