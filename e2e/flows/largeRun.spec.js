const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");
const { postList, postRun } = require("../support/shoppingRuns");

const LISTS_BY_NAME = {
  "Rosa García":
    "Plátanos, Limones, Cilantro, Tortillas, Frijoles, Arroz, Café, Pollo, Chorizo, Queso fresco, Crema, Helado",
  "Dan Kim":
    "Spinach, Tofu, Bagels, Ramen, Kimchi, Soy sauce, Pretzels, Green tea, Razors, Salmon, Oat milk, Dumplings",
  "Maya Patel":
    "Mangoes, Ginger, Naan, Lentils, Cumin, Cashews, Chai, Diapers, Baby wipes, Paneer, Yogurt, Peas",
  "Theo Brooks":
    "Potatoes, Onions, Buns, Ketchup, Pickles, Chips, Root beer, Dog food, Charcoal, Batteries, Bacon, Cheddar",
  "June Okafor":
    "Apples, Carrots, Tulips, Rye bread, Ham, Oats, Honey, Flour, Aspirin, Dish soap, Eggs, Butter",
};
const SOLD_OUT_TEXTS = ["Cilantro", "Tulips"];

async function startLargeRun(openDevice) {
  const runner = await openDevice({ displayName: "Ana Torres" });
  await runner.sendRequest("PATCH", "/me", { venmoHandle: "ana-torres" });
  const requesters = [];
  for (const displayName of Object.keys(LISTS_BY_NAME)) {
    requesters.push(await openDevice({ displayName }));
  }
  const run = await postRun(runner, await createSharedCircle([runner, ...requesters]));
  for (const [index, list] of Object.values(LISTS_BY_NAME).entries()) {
    await postList(requesters[index], run, list.split(", "));
  }
  await runner.requestSync();
  await runner.navigateTo("Run", { runId: run.id });
  return [runner, ...requesters];
}

/** Prices every item at $2.00, except `SOLD_OUT_TEXTS`. */
async function resolveItems(runner) {
  const texts = Object.values(LISTS_BY_NAME).flatMap((list) => list.split(", "));
  for (const text of texts) {
    if (SOLD_OUT_TEXTS.includes(text)) {
      await runner.pressButton(`Options for ${text}`);
      await runner.pressButton("It’s sold out");
      await expect(runner.getByRole("button", "Get this instead")).toBeHidden();
    } else {
      await runner.getByRole("textbox", `Price of ${text}`).click();
      await runner.page.keyboard.type("2");
    }
  }
}

test("a 60-item run for five requesters is shopped offline and settled", async ({ openDevice }) => {
  test.slow();
  const [runner, rosa, ...venmoPayers] = await startLargeRun(openDevice);

  await runner.setNetwork("offline");
  await resolveItems(runner);
  await runner.pressButton("Done shopping");
  await runner.getByText("Add tax").click();
  await runner.fillField("Tax for this run", "5.80");
  await runner.pressButton("Save");
  await runner.pressButton("A gift for Rosa");
  await runner.fillField("Your gift", "5");
  await runner.pressButton("Save");
  await runner.getByRole("button", "Mark paid").first().click();
  await runner.pressButton("Mark all delivered");
  await runner.pressButton("Yes, all delivered");
  await runner.setNetwork("online");
  await runner.requestSync();
  for (const payer of venmoPayers) {
    await payer.getByText(/^You owe Ana \$(25\.20|23\.10)$/).click();
    await payer.pressButton("Pay with Venmo");
    await payer.pressButton("Yes, I paid");
  }

  await expect(runner.getByText("Paid with Venmo")).toHaveCount(4);
  expect(await rosa.listEntities("settlements")).toMatchObject([{ paidCents: 1810 }]);
});
