const RUN_URL_PATTERN = /^totealong:\/\/runs\/([\w-]+)$/;

/** Returns the URL that a tap on the run's Live Activity opens. */
export function buildRunUrl(runId) {
  return `totealong://runs/${runId}`;
}

/** Returns the run id in `url`, or null for any other URL. */
export function parseRunUrl(url) {
  return url?.match(RUN_URL_PATTERN)?.[1] ?? null;
}
