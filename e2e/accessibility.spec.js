const { AxeBuilder } = require("@axe-core/playwright");
const { expect, test } = require("./support/fixtures");
const { openScreenState } = require("./support/screenStates");

// One state for each screen, and for each kind of sheet and dialog.
const STATE_NAMES = [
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

for (const stateName of STATE_NAMES) {
  test(`${stateName} has no WCAG AA violation, light or dark`, async ({ app, page }) => {
    await openScreenState(app, stateName);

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
