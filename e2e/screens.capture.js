// Writes screenshots/<variant>/<state>.png.
const { test } = require("./support/fixtures");
const { ANIMATION_DELAY_MS, openScreenState, SCREEN_STATES } = require("./support/screenStates");

const VIEWPORTS = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 640 },
  tablet: { width: 820, height: 1180 },
};

for (const stateName of Object.keys(SCREEN_STATES)) {
  test(stateName, async ({ app, page }) => {
    async function captureVariant(variantName, delayMs) {
      await page.waitForTimeout(delayMs);
      await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` });
    }

    await openScreenState(app, stateName);
    for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ["light", "dark"]) {
        await page.emulateMedia({ colorScheme });
        await captureVariant(`${viewportName}-${colorScheme}`, ANIMATION_DELAY_MS / 2);
      }
    }
    await page.setViewportSize(VIEWPORTS[390]);
    await page.emulateMedia({ colorScheme: "light" });
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await page.evaluate(() => window.simulateTextScale(2));
    await captureVariant("390-large-text", ANIMATION_DELAY_MS);
  });
}
