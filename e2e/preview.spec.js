const fs = require("node:fs");
const { expect, test } = require("./support/fixtures");

test("the sample collection keeps a new item and its photo across a reload", async ({
  app,
  page,
}) => {
  await app.openScenario();
  await app.tapControls("Add", "Camera", "Photo");
  await app.fillField("Name", "Studio headphones");
  await app.tapControls("Save");
  await app.findControl("Edit").waitFor();

  await page.reload();

  await expect(app.findControl(/^Studio headphones/).locator("img")).toHaveJSProperty(
    "naturalWidth",
    560,
  );
  await expect(app.findControl(/^Mirrorless camera/)).toBeVisible();
});

test("the large scenario scrolls and searches with only a few rows rendered", async ({
  app,
  page,
}) => {
  await app.openScenario("large");
  const list = page.getByTestId("item-list");
  await app.waitForText("Purchase value");

  const scrollToEnd = () =>
    list.evaluate((element) => Object.assign(element, { scrollTop: 1e9 }).scrollTop);
  await expect.poll(scrollToEnd, { intervals: [100] }).toBeGreaterThan(15_000);
  expect(await list.getByRole("button").count()).toBeLessThan(60);

  await app.fillField("Search items", "etagere");
  await app.waitForText("Location: Étagère 2");
});

test("a full disk keeps the form open", async ({ app, page }) => {
  await app.openScenario("storage-full");
  await app.tapControls("Add");
  await app.fillField("Name", "Kettle");

  await app.tapControls("Save");

  await app.waitForText("Not enough storage");
  await expect(page.getByLabel("Name", { exact: true })).toHaveValue("Kettle");
});

test("the viewer swipes to the next image and zooms on a double tap", async ({ app, page }) => {
  await app.openScenario("sample");
  await app.tapControls(/^Mirrorless camera/, "Attachment 1, Photo");
  await app.waitForText("Photo · 1 of 3");
  const getWidestImage = () =>
    page.evaluate(() =>
      Math.max(...[...document.images].map((image) => image.getBoundingClientRect().width)),
    );

  await page.mouse.move(350, 420);
  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 10 });
  await page.mouse.up();
  await app.waitForText("Receipt · 2 of 3");
  await page.mouse.dblclick(195, 420, { delay: 40 });

  await expect.poll(getWidestImage).toBeGreaterThan(1000);
});

test("a new owner catalogues items, makes a claim, sells one and moves to a new phone", async ({
  app,
  page,
}) => {
  await app.openScenario("empty");
  await app.tapControls("Add manually", "Category", "Tools", "Today");
  await app.fillField("Storage location", "Garage");
  for (let number = 1; number <= 10; number += 1) {
    await expect(page.getByLabel("Name", { exact: true })).toHaveValue("");
    await app.fillField("Name", `Tool ${number}`);
    await app.fillField("Price", "10");
    await app.tapControls(number < 10 ? "Save and add another" : "Save");
  }
  await app.tapControls("Item menu", "Change status", "Sold", "Save status", "Back");
  await app.waitForText("$90");

  const reportPath = await app.downloadFile("List menu", "Select all", "Report", "Create PDF");
  expect(fs.readFileSync(reportPath, "utf8")).toContain("$90.00");

  const backupPath = await app.downloadFile("Back", "End selection", "Settings", "Create backup");
  await app.openScenario("empty");
  await app.pickFile("Restore from backup", {
    name: "backup.json",
    content: fs.readFileSync(backupPath),
  });
  await app.tapControls("Merge");
  await app.waitForText("10 items restored.");
  await app.tapControls("Show items");
  await app.waitForText("$90");
});
