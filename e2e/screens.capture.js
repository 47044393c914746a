// Writes screenshots/<variant>/<scene>.png.
const { test } = require("./support/fixtures");
const { ANIMATION_SETTLE_MS, openScene, SCENES } = require("./support/scenes");

const VIEWPORTS = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 640 },
  tablet: { width: 820, height: 1180 },
};

for (const sceneName of Object.keys(SCENES)) {
  test(sceneName, async ({ app, page }) => {
    async function captureVariant(variantName, settleMs) {
      await page.waitForTimeout(settleMs);
      await page.screenshot({ path: `screenshots/${variantName}/${sceneName}.png` });
    }

    await openScene(app, sceneName);
    for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ["light", "dark"]) {
        await page.emulateMedia({ colorScheme });
        await captureVariant(`${viewportName}-${colorScheme}`, ANIMATION_SETTLE_MS / 2);
      }
    }
    await page.setViewportSize(VIEWPORTS[390]);
    await page.emulateMedia({ colorScheme: "light" });
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.evaluate(() => window.simulateTextScale(2));
    await captureVariant("390-large-text", ANIMATION_SETTLE_MS);
  });
}
