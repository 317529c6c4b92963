import { setTimeout as sleep } from "node:timers/promises";

import createInterceptedTransport from "../../support/interceptedTransport";

const FAULT_PROBABILITY = 0.3;
const MAX_DELAY_MS = 40;
const MAX_EVENT_DELAY_MS = 300;

/** Each fault receives `send`, which delivers the request to the server, and a delay. */
const REQUEST_FAULTS = {
  async dropRequest() {
    throw new Error("request lost");
  },
  async dropResponse(send) {
    await send();
    throw new Error("response lost");
  },
  answerUnavailable: async () => ({ status: 503, headers: {}, data: "" }),
  delayRequest: (send, delayMs) => sleep(delayMs).then(send),
  delayResponse: async (send, delayMs) => sleep(delayMs, await send()),
  repeatRequest: (send) => send().then(send),
  // The retry then races the original request.
  async timeOutEarly(send) {
    send().catch(() => {});
    throw new Error("request timed out");
  },
};

const EVENT_FAULTS = {
  dropEvent: async () => {},
  delayEvent: (deliver, delayMs) => sleep(delayMs).then(deliver),
  async repeatEvent(deliver, delayMs) {
    deliver();
    await sleep(delayMs).then(deliver);
  },
};

/**
 * A transport that drops, delays and repeats requests and events while
 * `network.isFaulty`. It reports what reached the server and the device to `ledger`.
 */
export default function createFaultyTransport({
  random,
  network,
  ledger,
  userName,
  sendsIdempotencyKeys,
}) {
  const drawFault = () => network.isFaulty && random.drawBoolean(FAULT_PROBABILITY);

  function sendWithFault(send) {
    const sendTracked = () => ledger.trackRequest(send());
    if (!drawFault()) {
      return sendTracked();
    }
    const applyFault = random.drawElement(Object.values(REQUEST_FAULTS));
    return ledger.trackRequest(applyFault(sendTracked, random.drawInteger(MAX_DELAY_MS)));
  }

  return createInterceptedTransport({
    interceptRequest(config, sendRequest) {
      const mutationId = config.headers.get("Idempotency-Key");
      if (!sendsIdempotencyKeys) {
        config.headers.delete("Idempotency-Key");
      }
      return sendWithFault(async () => {
        const response = await sendRequest(config);
        ledger.recordResponse(mutationId, `${config.method} ${config.url}`, response);
        ledger.recordReceivedText(userName, String(response.data));
        return response;
      });
    },
    async interceptEmit(data, sendEmit) {
      const acknowledgement = await sendEmit();
      ledger.recordAcknowledgement(data.id, acknowledgement);
      if (drawFault()) {
        throw new Error("acknowledgement lost");
      }
      return acknowledgement;
    },
    interceptEvent(_event, data, deliverEvent) {
      ledger.eventCount += 1;
      ledger.recordReceivedText(userName, JSON.stringify(data));
      if (drawFault()) {
        const applyFault = random.drawElement(Object.values(EVENT_FAULTS));
        ledger.trackRequest(applyFault(deliverEvent, random.drawInteger(MAX_EVENT_DELAY_MS)));
      } else if (network.deliversEvents) {
        deliverEvent();
      }
    },
  });
}
