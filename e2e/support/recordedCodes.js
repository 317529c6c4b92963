const { expect } = require("@playwright/test");

async function fetchRecordedMessages() {
  return (await fetch(`${process.env.TEST_API_URL}/dev/messages`)).json();
}

async function findCode(channel, recipient) {
  const recorded = await fetchRecordedMessages();
  return recorded[channel].findLast(({ to }) => to === recipient)?.body.match(/\d{6}/)[0];
}

/** Waits for the code that the server sent to `recipient`. `channel` is "emails" or "smsMessages". */
async function readCode(channel, recipient) {
  await expect.poll(() => findCode(channel, recipient)).toBeDefined();
  return findCode(channel, recipient);
}

module.exports = { fetchRecordedMessages, readCode };
