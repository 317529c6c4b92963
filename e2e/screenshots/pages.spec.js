const createSharedCircle = require("../support/createSharedCircle");
const { test, expect } = require("../support/fixtures");
const { fetchRecordedMessages, readCode } = require("../support/recordedCodes");

for (const variant of ["light-en-390", "dark-es-320"]) {
  const [colorScheme, language, width] = variant.split("-");

  const openPage = (page, path) => page.goto(`${process.env.TEST_API_URL}${path}?lang=${language}`);
  const capturePage = (page, name) =>
    page.screenshot({ path: `build/screenshots/${variant}/page-${name}.png` });

  test.describe(variant, () => {
    test.use({ colorScheme, viewport: { width: Number(width), height: 844 } });

    test("invite and legal pages", async ({ openDevice, page }) => {
      const owner = await openDevice({ displayName: "Ana Torres" });
      const circle = await createSharedCircle([owner]);
      const { token } = await owner.sendRequest("POST", "/invites", { circleId: circle.id });
      const pathsByName = {
        invite: `/invite/${token}`,
        expired: "/invite/0",
        privacy: "/privacy",
        terms: "/terms",
      };

      for (const [name, path] of Object.entries(pathsByName)) {
        await openPage(page, path);
        await capturePage(page, name);
      }
    });

    test("sign-in email", async ({ page, request }) => {
      const email = `new.${language}@example.com`;
      await request.post(`${process.env.TEST_API_URL}/auth/codes`, { data: { email, language } });
      await readCode("emails", email);
      const { emails } = await fetchRecordedMessages();

      await page.setContent(emails.findLast(({ to }) => to === email).htmlBody);
      await capturePage(page, "sign-in-email");
    });

    test("account deletion pages", async ({ openDevice, page }) => {
      const email = `nina.${language}@example.com`;
      await openDevice({ email, displayName: "Nina Patel" });
      await openPage(page, "/account-deletion");
      await page.getByRole("textbox").fill(email);
      await capturePage(page, "deletion-email");

      await page.getByRole("button").click();
      const code = await readCode("emails", email);
      await page.getByRole("textbox").fill(code === "000000" ? "000001" : "000000");
      await page.getByRole("button").click();
      await expect(page.getByRole("alert")).toBeVisible();
      await page.getByRole("textbox").fill(code);
      await capturePage(page, "deletion-code");

      await page.getByRole("button").click();
      await expect(page.getByRole("textbox")).toBeHidden();
      await capturePage(page, "deletion-done");
    });
  });
}
