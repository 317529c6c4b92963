const captureScreen = require("../support/captureScreen");
const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");

test("favourites", async ({ openDevice }) => {
  const ana = await openDevice({ email: "ana@example.com" });
  const rosa = (await ana.listEntities("users")).find((user) => user.displayName === "Rosa García");

  await ana.navigateTo("Favourites");
  await captureScreen(ana, "favourites-list");

  await ana.getByText("Iced oat latte").click();
  await captureScreen(ana, "favourites-editor");
  await ana.pressButton("Back");

  await ana.getByText("Snack").click();
  await ana.pressButton("Save");
  await captureScreen(ana, "favourites-editor-invalid");

  const circle = (await ana.listEntities("circles")).find(({ name }) => name === "Maple Street");
  await ana.navigateTo("Circle", { circleId: circle.id });
  await captureScreen(ana, "favourites-suggestion", {
    scrollTarget: ana.getByRole("button", /^Surprise /),
  });

  await ana.navigateTo("FriendProfile", { userId: rosa.id });
  await captureScreen(ana, "favourites-friend", { scrollTarget: ana.getByRole("switch", "On me") });

  await ana.pressButton("Surprise Rosa");
  await captureScreen(ana, "surprise-form");

  await ana.setNetwork("offline");
  await ana.navigateTo("Favourites");
  await ana.getByText("Iced oat latte").click();
  await ana.fillField("What’s your usual?", "Large iced brown sugar oat milk espresso");
  await ana.pressButton("Save");
  await captureScreen(ana, "favourites-pending");
});

test("giving and revealing a surprise", async ({ openDevice }) => {
  const ana = await openDevice({ displayName: "Ana Torres" });
  const rosa = await openDevice({ displayName: "Rosa García" });
  await createSharedCircle([ana, rosa]);

  await ana.navigateTo("Favourites");
  await captureScreen(ana, "favourites-empty");
  await ana.navigateTo("FriendProfile", { userId: rosa.user.id });
  await captureScreen(ana, "favourites-friend-empty");

  await ana.navigateTo("Surprise", { userId: rosa.user.id });
  await captureScreen(ana, "surprise-form-empty");

  await ana.fillField("What will you bring?", "Maple doughnut");
  await ana.pressButton("Plan the surprise");
  await captureScreen(ana, "surprise-pending");

  await ana.pressButton("Mark delivered");
  await captureScreen(ana, "surprise-delivery");

  await ana.pressButton("Yes, it’s delivered");
  await expect(rosa.getByText("Tap to unwrap it")).toBeVisible();
  await captureScreen(rosa, "surprise-received");

  await rosa.getByText("Tap to unwrap it").click();
  await captureScreen(rosa, "surprise-wrapped");

  await rosa.pressButton("Unwrap it");
  await captureScreen(rosa, "surprise-revealed");
});
