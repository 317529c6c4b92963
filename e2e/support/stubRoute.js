const getUrlPattern = (path) => `${process.env.TEST_API_URL}${path}`;

/** Leaves the device's requests to the glob `path` unanswered. */
function stallRequests(device, path) {
  return device.page.route(getUrlPattern(path), () => {});
}

/** Answers the device's requests to the glob `path` with status 500. */
function failRequests(device, path) {
  return device.page.route(getUrlPattern(path), (route) => route.fulfill({ status: 500 }));
}

module.exports = { failRequests, stallRequests };
