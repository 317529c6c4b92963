const { randomUUID } = require("node:crypto");

const { postRun } = require("./shoppingRuns");

/**
 * Creates a run through the API. Each of `lists` is `[device, {itemText: priceCents | null}]`, and
 * every item is checked. Resolves with `{runId, requestIds}`.
 */
module.exports = async function createDoneRun(runner, circle, lists) {
  const { id: runId } = await postRun(runner, circle);

  const requestIds = [];
  for (const [device, pricesByText] of lists) {
    const items = Object.keys(pricesByText).map((text) => ({ id: randomUUID(), text }));
    const request = await device.sendRequest("POST", `/runs/${runId}/requests`, { items });
    requestIds.push(request.id);
    for (const { id, text } of items) {
      await runner.sendRequest("PATCH", `/items/${id}`, {
        checked: true,
        priceCents: pricesByText[text],
      });
    }
  }

  await runner.sendRequest("PATCH", `/runs/${runId}`, { status: "done" });
  await Promise.all(
    [runner, ...lists.map(([device]) => device)].map((device) => device.requestSync()),
  );
  return { runId, requestIds };
};
