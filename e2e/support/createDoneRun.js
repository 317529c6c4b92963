const { postList, postRun } = require("./shoppingRuns");

/**
 * Creates a run through the API. Each of `lists` is `[device, {itemText: priceCents | null}]`, and
 * every item is checked. Resolves with `{runId, requestIds}`.
 */
module.exports = async function createDoneRun(runner, circle, lists) {
  const run = await postRun(runner, circle);

  const requestIds = [];
  for (const [device, pricesByText] of lists) {
    const request = await postList(device, run, Object.keys(pricesByText));
    requestIds.push(request.id);
    for (const { id, text } of request.items) {
      await runner.sendRequest("PATCH", `/items/${id}`, {
        checked: true,
        priceCents: pricesByText[text],
      });
    }
  }

  await runner.sendRequest("PATCH", `/runs/${run.id}`, { status: "done" });
  await Promise.all(
    [runner, ...lists.map(([device]) => device)].map((device) => device.requestSync()),
  );
  return { runId: run.id, requestIds };
};
