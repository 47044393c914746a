import { screen } from "@testing-library/react-native";
import { emitEvent, findControl, launchOnForm, launchWithItems } from "../support/renderApp";

/** A component that renders again gives its children a new props object. */
async function listRerenderedLabels(getPropsByLabel, performAction) {
  const propsBefore = getPropsByLabel();
  await performAction();
  return [...getPropsByLabel()]
    .filter(([label, props]) => props !== propsBefore.get(label))
    .map(([label]) => label);
}

function getComponentProps(componentName, getLabel) {
  const nodes = screen.UNSAFE_root.findAll((node) => node.type.name === componentName);
  return new Map(nodes.map(({ props }) => [getLabel(props), props]));
}

test.each(["Name", "Brand", "Serial number", "Price", "Notes"])(
  "typing in %s re-renders only that field",
  async (label) => {
    const app = await launchOnForm();
    await app.fillFields({ [label]: "1" });
    const getFieldProps = () => getComponentProps("TextField", (props) => props.label);

    expect(
      await listRerenderedLabels(getFieldProps, () => app.fillFields({ [label]: "12" })),
    ).toEqual([label]);
  },
);

test("selecting a row re-renders only that row", async () => {
  const app = await launchWithItems({ name: "Kettle" }, { name: "Lamp" }, { name: "Toaster" });
  await emitEvent(await findControl("Kettle"), "longPress");
  const getRowProps = () => getComponentProps("ItemSummary", (props) => props.item.name);

  expect(await listRerenderedLabels(getRowProps, () => app.tapControls("Lamp"))).toEqual(["Lamp"]);
});
