import { create as createAxios } from "axios";

const REQUEST_TIMEOUT_MS = 10_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** A failed request. `status` is 0 and `code` is "networkError" when no response arrived. */
export class ApiError extends Error {
  constructor(status, body) {
    super(body?.message ?? `request failed with status ${status}`);
    this.status = status;
    this.code = body?.code ?? (status === 0 ? "networkError" : "serverError");
    this.details = body?.details ?? {};
  }
}

/** Whether the server rejected the request permanently, so that a retry cannot succeed. */
export function isRejection({ status }) {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** A captive Wi-Fi portal, or a proxy with no route to the server, answers with its own text. */
function isIntermediaryResponse({ status, headers }) {
  const isText = Boolean(headers["content-type"]?.startsWith("text/"));
  // A bodiless 204 has Flask's default type; the server's own proxy writes 413 and 5xx pages.
  return isText && status < 500 && status !== 204 && status !== 413;
}

/**
 * Creates the HTTP client. `sendRequest` takes the axios config that an endpoint function returns,
 * and resolves with a 2xx or 304 response or rejects with an ApiError.
 */
export function createApiClient({ transport, getToken, onResponse }) {
  const http = createAxios({
    baseURL: transport.apiUrl,
    adapter: transport.sendHttpRequest,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  async function sendRequest(request) {
    const token = await getToken();
    const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...request.headers };
    const sentAt = Date.now();
    const response = await http.request({ ...request, headers }).catch((error) => {
      throw new ApiError(0, { message: error.message });
    });
    if (isIntermediaryResponse(response)) {
      throw new ApiError(0, { message: `expected JSON, got ${response.headers["content-type"]}` });
    }
    if (token === (await getToken())) {
      onResponse(response, sentAt);
    }
    if (response.status >= 400) {
      throw new ApiError(response.status, response.data);
    }
    return response;
  }

  return { sendRequest };
}
