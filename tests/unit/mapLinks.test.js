import { buildMapUrl } from "../../utils/mapLinks";

test.each([
  ["ios", "https://maps.apple.com/?daddr=7%20Birch%20%232"],
  ["android", "geo:0,0?q=7%20Birch%20%232"],
])("builds the map link for %s", (platform, expectedUrl) => {
  expect(buildMapUrl("7 Birch #2", platform)).toBe(expectedUrl);
});
