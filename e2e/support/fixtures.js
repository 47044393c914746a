const { test: baseTest, expect } = require("@playwright/test");

const TAPPABLE_ROLES = ["button", "tab", "link", "radio", "checkbox", "switch"];

/** Drives the preview as a user does, by role and label. */
function createAppDriver(page) {
  const findControl = (name) =>
    TAPPABLE_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .last();

  async function tapControls(...names) {
    for (const name of names) await findControl(name).click();
  }

  return {
    page,
    findControl,
    tapControls,
    async openScenario(scenarioName) {
      await page.goto(scenarioName ? `/?scenario=${scenarioName}` : "/");
      await page.getByRole("heading").first().waitFor();
    },
    fillField: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    scrollToText: (text) =>
      page
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .last()
        .evaluate((element) => element.scrollIntoView()),
    async pickFile(controlName, { name, content }) {
      const fileChooser = page.waitForEvent("filechooser");
      await tapControls(controlName);
      await (
        await fileChooser
      ).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
    },
    async downloadFile(...controlNames) {
      const download = page.waitForEvent("download");
      await tapControls(...controlNames);
      return (await download).path();
    },
  };
}

/** `app` fails its test on any console error, uncaught exception or request to another host. */
const test = baseTest.extend({
  app: async ({ page, baseURL }, runTest) => {
    const errors = [];
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    page.on("pageerror", (error) => errors.push(error.stack));
    await page.route(
      (url) => url.protocol.startsWith("http") && url.origin !== baseURL,
      (route) => {
        errors.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(createAppDriver(page));
    expect(errors).toEqual([]);
  },
});

module.exports = { test, expect };
