import { screen } from "@testing-library/react-native";
import { createTestApp, findControl, launchApp, waitUntilAbsent } from "../support/renderApp";

async function launchWithKitchen() {
  const app = await createTestApp();
  const { id: categoryId } = await app.categoryService.saveCategory({ name: "KÜCHE" });
  await app.addItem({ name: "Kettle", categoryId });
  await app.addItem({ name: "Ladder" });
  await app.launchApp();
  await app.tapControls("Categories");
  return app;
}

test("a fresh install has no categories, and adds a suggested one with a tap", async () => {
  const app = await launchApp();
  await app.tapControls("Categories");
  await screen.findByText("No categories yet");

  await app.tapControls("Tools");

  expect(await findControl("Tools, 0 items")).toBeOnTheScreen();
});

test("renames a category and changes its icon", async () => {
  const app = await launchWithKitchen();

  await app.tapControls("More for KÜCHE", "Rename or change icon", "Fridge icon");
  await app.fillFields({ "Category name": "Pantry" });
  await app.tapControls("Save category");

  await findControl("Pantry, 1 item");
  expect(await app.categoryService.listCategories()).toMatchObject([{ icon: "fridge-outline" }]);
});

test.each([
  [" küche ", "A category with this name exists"],
  ["uncategorized", "This name is for items without a category"],
])("refuses the name %j", async (name, expectedMessage) => {
  const app = await launchWithKitchen();

  await app.tapControls("New category");
  await app.fillFields({ "Category name": name });
  await app.tapControls("Save category");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("a tap shows the category's items", async () => {
  const app = await launchWithKitchen();

  await app.tapControls("KÜCHE, 1 item");

  await screen.findByText("Kettle");
  await waitUntilAbsent("Ladder");
  expect(await findControl("Remove filter KÜCHE")).toBeOnTheScreen();
});
