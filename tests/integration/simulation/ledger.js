const SECRET_PATTERN = /secret\d+x|[0-9a-f]{8}-[0-9a-f-]{27}/g;

/** Records what was enqueued, applied and received, independently of the app and the server. */
export default function createLedger() {
  const violations = new Set();
  const mutationsById = new Map();
  const rejectedIds = new Set();
  const applicationCounts = new Map();
  const audiencesBySecret = new Map();
  const storedMessageKeys = new Set();
  const pendingRequests = new Set();

  /** Lets the users in `names` receive `secret`, an id or a text. Anyone else is a violation. */
  function allowAudience(secret, names) {
    audiencesBySecret.set(secret, new Set([...(audiencesBySecret.get(secret) ?? []), ...names]));
  }

  return {
    eventCount: 0,
    violations,
    mutationsById,
    rejectedIds,
    allowAudience,
    listAppliedIds: () => [...applicationCounts.keys()],
    countApplications: (mutationId) => applicationCounts.get(mutationId) ?? 0,

    createSecretText(names) {
      const text = `secret${audiencesBySecret.size}x`;
      allowAudience(text, names);
      return text;
    },

    recordReceivedText(name, text) {
      for (const secret of text.match(SECRET_PATTERN) ?? []) {
        if (audiencesBySecret.get(secret)?.has(name) === false) {
          violations.add(`${name} received ${secret}`);
        }
      }
    },

    recordResponse(mutationId, requestLine, { status, headers }) {
      if (status >= 500) {
        violations.add(`${requestLine} returned ${status}`);
      } else if (mutationId && status < 300 && !headers["idempotent-replayed"]) {
        applicationCounts.set(mutationId, (applicationCounts.get(mutationId) ?? 0) + 1);
      }
    },

    /** A repeated message is acknowledged with the stored one, so each sequence is one application. */
    recordAcknowledgement(messageId, { status, body }) {
      const mutation = [...mutationsById.values()].find(({ payload }) => payload.id === messageId);
      const storedMessageKey = `${messageId}:${body.sequence}`;
      const headers = { "idempotent-replayed": storedMessageKeys.has(storedMessageKey) };
      storedMessageKeys.add(storedMessageKey);
      this.recordResponse(mutation.id, "socket message", { status, headers });
    },

    trackRequest(request) {
      pendingRequests.add(request);
      return request.finally(() => pendingRequests.delete(request));
    },

    hasPendingRequests: () => pendingRequests.size > 0,
  };
}
