/** Closes the notification and message banners, which would cover the header in a screenshot. */
function dismissBanners(device) {
  return device
    .getByRole("button", "Dismiss")
    .evaluateAll((buttons) => buttons.forEach((button) => button.click()));
}

module.exports = { dismissBanners };
