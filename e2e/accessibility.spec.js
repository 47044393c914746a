const { AxeBuilder } = require("@axe-core/playwright");
const { expect, test } = require("./support/fixtures");
const { openScene } = require("./support/scenes");

// One scene for each screen, and for each kind of sheet and dialog.
const SCENE_NAMES = [
  "list",
  "list-empty",
  "list-filters",
  "list-selection",
  "detail",
  "detail-delete",
  "read-out",
  "viewer",
  "form-lookup",
  "form-currency",
  "scanner-serial",
  "categories",
  "settings",
  "privacy",
  "restore",
  "import",
  "report",
];

for (const sceneName of SCENE_NAMES) {
  test(`${sceneName} has no WCAG AA violation, light or dark`, async ({ app, page }) => {
    await openScene(app, sceneName);

    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(200);
      const { violations } = await new AxeBuilder({ page })
        .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
        .analyze();

      expect(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      ).toEqual([]);
    }
  });
}
