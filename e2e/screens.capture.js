// Writes screenshots/<variant>/<scene>.png.
const { test } = require("./support/fixtures");
const { ANIMATION_SETTLE_MS, openScene, SCENES } = require("./support/scenes");

const VIEWPORTS = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 640 },
  tablet: { width: 820, height: 1180 },
};

/** A browser has no system text size, so this doubles all text, including what the app caps. */
function doubleTextSize() {
  const elements = [...document.querySelectorAll("[dir=auto], h1, input, textarea")];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    return { element, fontSize, lineHeight, isIcon: fontFamily.includes("material-community") };
  });
  for (const { element, fontSize, lineHeight } of sizes.filter(({ isIcon }) => !isIcon)) {
    Object.assign(element.style, {
      fontSize: `calc(2 * ${fontSize})`,
      lineHeight: `calc(2 * ${lineHeight})`,
    });
  }
}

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
    await page.evaluate(doubleTextSize);
    await captureVariant("390-large-text", ANIMATION_SETTLE_MS);
  });
}
