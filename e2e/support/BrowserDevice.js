const { randomUUID } = require("node:crypto");

/** One user's device: a browser context that runs the preview. */
module.exports = class BrowserDevice {
  constructor(page) {
    this.page = page;
  }

  /** Starts or restarts the app. `query` may hold `link`, the URL that opens it, and `network`. */
  async launchApp(query = {}) {
    const parameters = new URLSearchParams({ apiUrl: process.env.TEST_API_URL, ...query });
    await this.page.goto(`${process.env.TEST_PREVIEW_URL}/?${parameters}`);
    await this.page.waitForFunction(() => window.totealong?.navigation.isReady());
  }

  async signIn({ email = `${randomUUID()}@example.com`, displayName }) {
    this.user = await this.page.evaluate((account) => window.totealong.signIn(account), {
      email,
      displayName,
    });
    await this.requestSync();
  }

  requestSync() {
    return this.page.evaluate(() => window.totealong.requestSync());
  }

  /** Calls the API as this device's user, and resolves with the response body. */
  sendRequest(method, url, data) {
    return this.page.evaluate((request) => window.totealong.sendRequest(request), {
      method,
      url,
      data,
    });
  }

  listEntities(collectionName) {
    return this.page.evaluate((name) => window.totealong.listEntities(name), collectionName);
  }

  navigateTo(...route) {
    return this.page.evaluate((target) => window.totealong.navigation.navigate(...target), route);
  }

  navigateToTab(routeName) {
    return this.navigateTo("MainTabs", { screen: routeName }, { pop: true });
  }

  getServiceState(serviceName) {
    return this.page.evaluate((name) => window.totealong.services[name].getState(), serviceName);
  }

  setServiceState(serviceName, fields) {
    return this.page.evaluate(
      ([name, state]) => window.totealong.services[name].setState(state),
      [serviceName, fields],
    );
  }

  setNetwork(network) {
    return this.setServiceState("system", { network });
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Screens lower in the stack stay in the page, so only visible text counts. */
  getByText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  pressButton(name) {
    return this.getByRole("button", name).last().click();
  }

  pressTab(name) {
    return this.getByRole("tab", name).click();
  }

  fillField(label, text) {
    return this.getByRole("textbox", label).fill(text);
  }
};
