const { randomUUID } = require("node:crypto");

function postRun(runner, circle, fields) {
  return runner.sendRequest("POST", "/runs", {
    id: randomUUID(),
    chainName: "Corner Market",
    circleIds: [circle.id],
    etaMinutes: 15,
    ...fields,
  });
}

/** Each element of `itemFields` is an item's text, or an object of its fields. */
function postList(requester, run, itemFields) {
  const items = itemFields.map((fields) => ({
    id: randomUUID(),
    ...(typeof fields === "string" ? { text: fields } : fields),
  }));
  return requester.sendRequest("POST", `/runs/${run.id}/requests`, { items });
}

module.exports = { postRun, postList };
