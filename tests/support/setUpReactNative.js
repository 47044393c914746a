import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";

configure({ asyncUtilTimeout: 10_000 });

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Jest has no layout, so FlashList is given a viewport and a row height.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 90 }),
}));

require("react-native-reanimated").setUpTests();

// Jest's views have no native handles, and the sheet warns about a scroll view without one.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

// The app runs on real timers and real SQLite, so it also updates between a test's actions.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
