/** Returns the URL that shows `address` in the default maps app of `platform`. */
export function buildMapUrl(address, platform) {
  const query = encodeURIComponent(address);
  return platform === "android" ? `geo:0,0?q=${query}` : `https://maps.apple.com/?daddr=${query}`;
}
