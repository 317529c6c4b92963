const { randomUUID } = require("node:crypto");

const CONTENT = require("./content");
const { dismissBanners } = require("../support/banners");
const createSharedCircle = require("../support/createSharedCircle");
const { postList, postRun } = require("../support/shoppingRuns");

const ANIMATION_DURATION_MS = 800;
const ROSA_PRICES_CENTS = [449, 599, 453, 499];
const MAYA_PRICES_CENTS = [499, 549, 1199];

async function takeScreenshot(device, language) {
  const previewLanguage = (code) => window.totealong.previewLanguage(code);
  await dismissBanners(device);
  await device.page.evaluate(previewLanguage, language);
  await device.page.waitForTimeout(ANIMATION_DURATION_MS);
  const image = await device.page.screenshot();
  await device.page.evaluate(previewLanguage, "en");
  return image;
}

function getFutureTime(dayCount, utcHour) {
  return new Date(new Date().setUTCHours(dayCount * 24 + utcHour, 0, 0, 0)).toISOString();
}

async function checkItems(runner, { items }, pricesCents) {
  for (const [index, priceCents] of pricesCents.entries()) {
    await runner.sendRequest("PATCH", `/items/${items[index].id}`, { checked: true, priceCents });
  }
}

async function showHome({ ana, dan, rosa, maya }, circle, { taggedEntries }) {
  const entries = taggedEntries.map((text) => ({
    id: randomUUID(),
    text,
    storeTag: "Corner Market",
  }));
  await ana.sendRequest("POST", "/list", { entries });
  const run = await postRun(dan, circle);
  await ana.pressButton("Not now");
  await dan.sendRequest("PATCH", `/runs/${run.id}`, { status: "shopping" });
  await postRun(maya, circle, {
    chainName: "Valley Wholesale",
    scheduledFor: getFutureTime(1, 18),
  });
  await postRun(rosa, circle, { chainName: "Oak Pharmacy", scheduledFor: getFutureTime(3, 22) });
}

async function showGoLive({ ana }, circle) {
  await ana.pressButton("Go live");
  await ana.pressButton("Show nearby");
  await ana.getByRole("radio", /12 Elm St/).click();
  await ana.getByRole("checkbox", new RegExp(circle.name)).click();
}

async function showChecklist({ ana, rosa, maya }, circle, { rosaItems, mayaItems }) {
  // Tagged entries would join the run as its first list.
  for (const { id } of await ana.listEntities("listEntries")) {
    await ana.sendRequest("DELETE", `/list/${id}`);
  }
  await ana.requestSync();
  await ana.pressButton(`Tell ${circle.name}`);
  await ana.pressButton("Back");
  await ana.requestSync();
  const run = (await ana.listEntities("runs")).find(({ runnerId }) => runnerId === ana.user.id);
  const rosaRequest = await postList(rosa, run, rosaItems);
  const mayaRequest = await postList(maya, run, mayaItems);
  await checkItems(ana, rosaRequest, ROSA_PRICES_CENTS.slice(0, 2));
  await checkItems(ana, mayaRequest, MAYA_PRICES_CENTS.slice(0, 1));
  await ana.requestSync();
  await ana.pressButton("Open my run");
  return { rosaRequest, mayaRequest };
}

async function showSettle({ ana, rosa }, { rosaRequest, mayaRequest }) {
  const { id: requestId, runId } = rosaRequest;
  await checkItems(ana, rosaRequest, ROSA_PRICES_CENTS);
  await checkItems(ana, mayaRequest, MAYA_PRICES_CENTS);
  await ana.sendRequest("PATCH", `/runs/${runId}`, { status: "done" });
  await ana.sendRequest("POST", "/settlements", { requestId, giftCents: 500 });
  await ana.sendRequest("POST", "/settlements", { requestId: mayaRequest.id, state: "waived" });
  await rosa.sendRequest("POST", "/settlements", { requestId, tipCents: 300 });
  await ana.navigateTo("Settle", { runId });
  await ana.getByRole("button", "Mark delivered").first().click();
  await ana.requestSync();
}

/** Plays one run with new accounts. Resolves with a PNG buffer per screen, in the run's order. */
module.exports = async function captureExampleRun(openDevice, language) {
  const content = CONTENT[language];
  const ana = await openDevice();
  const welcome = await takeScreenshot(ana, language);

  await ana.signIn({ displayName: "Ana Torres" });
  const devices = {
    ana,
    rosa: await openDevice({ displayName: "Rosa García" }),
    dan: await openDevice({ displayName: "Dan Kim" }),
    maya: await openDevice({ displayName: "Maya Okafor" }),
  };
  await devices.rosa.sendRequest("PATCH", "/me", { address: "18 Maple St", venmoHandle: "rosa-g" });
  await devices.maya.sendRequest("PATCH", "/me", { address: "7 Birch Ln" });
  const circle = await createSharedCircle(Object.values(devices), content.circleNames[0]);
  await createSharedCircle([devices.maya, devices.dan, ana], content.circleNames[1]);

  await showHome(devices, circle, content);
  const home = await takeScreenshot(ana, language);
  await showGoLive(devices, circle);
  const goLive = await takeScreenshot(ana, language);
  const requests = await showChecklist(devices, circle, content);
  const checklist = await takeScreenshot(ana, language);
  await showSettle(devices, requests);
  const settle = await takeScreenshot(ana, language);

  return { welcome, home, goLive, checklist, settle };
};
