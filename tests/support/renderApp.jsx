import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { App } from "@/App";
import { useDraftStore } from "@/hooks/store/useDraftStore";
import { useFeedbackStore } from "@/hooks/store/useFeedbackStore";
import { useItemListStore } from "@/hooks/store/useItemListStore";
import { createTestServices } from "./createTestServices";
import { createFakeCamera, createFakeDatePicker } from "./fakeViews";

const TAPPABLE_ROLE = /^(button|tab|link|radio|checkbox|switch)$/;

// An unanswered dialog would keep the mutation that awaits it, and its timer, alive.
afterEach(() => useFeedbackStore.getState().dialog?.closeDialog());

function resetStores() {
  for (const store of [useDraftStore, useFeedbackStore, useItemListStore]) {
    store.setState(store.getInitialState(), true);
  }
}

/** Returns the topmost enabled control named `name`. A sheet or dialog renders last. */
export async function findControl(name) {
  return (await screen.findAllByRole(TAPPABLE_ROLE, { name, disabled: false })).at(-1);
}

export async function findField(label) {
  return (await screen.findAllByLabelText(label)).at(-1);
}

export async function emitEvent(element, eventName, ...args) {
  await act(async () => void fireEvent(element, eventName, ...args));
}

export function waitUntilAbsent(text) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

/**
 * Returns the services and a user's actions. Seed through the services, then call `launchApp`.
 * `getTapCount` counts every tap, including the keyboard's Next key.
 */
export async function createTestApp(overrides) {
  const camera = createFakeCamera();
  const datePicker = createFakeDatePicker(Platform.OS);
  const services = await createTestServices({ camera, datePicker, ...overrides });
  let tapCount = 0;
  let view = null;

  async function tapControls(...names) {
    for (const name of names) {
      tapCount += 1;
      await emitEvent(await findControl(name), "press");
    }
  }

  return {
    ...services,
    tapControls,
    getTapCount: () => tapCount,

    /** A second call is a relaunch after the app was killed: only what was stored survives. */
    async launchApp() {
      view?.unmount();
      resetStores();
      view = render(<App platform={{ ...services.platform }} />);
      await screen.findAllByRole("heading");
    },

    async fillFields(textsByLabel) {
      for (const [label, text] of Object.entries(textsByLabel)) {
        await emitEvent(await findField(label), "changeText", text);
      }
    },

    async tapField(label) {
      tapCount += 1;
      await emitEvent(await findField(label), "focus");
    },

    async tapNextKey(label) {
      tapCount += 1;
      await emitEvent(await findField(label), "submitEditing");
    },

    async toggleSwitch(label) {
      tapCount += 1;
      const control = await findControl(label);
      await emitEvent(control, "valueChange", !control.props.value);
    },

    async pickDate(controlName, calendarDate) {
      datePicker.setNextDate(calendarDate);
      await tapControls(controlName);
      if (datePicker.openDialog) return;
      await emitEvent(await screen.findByTestId("calendar"), "pick");
      await tapControls("Done");
    },

    async scanCodes(...codes) {
      const cameraView = await screen.findByTestId("camera");
      await act(async () => codes.forEach((code) => cameraView.props.onCodeRead(code)));
    },

    returnToForeground: () => act(async () => services.appState.emitForeground()),

    async listStoredItems() {
      const { getItemById } = services.itemService;
      const rows = await services.connection.getAllRows("SELECT id FROM items ORDER BY rowid");
      return Promise.all(rows.map(({ id }) => getItemById(id)));
    },
  };
}

export async function launchApp(overrides) {
  const app = await createTestApp(overrides);
  await app.launchApp();
  return app;
}

/** Launches with one stored item, which is returned as `item`, and opens its detail. */
export async function launchOnDetail(fields, overrides) {
  const app = await createTestApp(overrides);
  const item = await app.addItem(fields);
  await app.launchApp();
  await app.tapControls(item.name);
  await findControl("Edit");
  return { ...app, item };
}

export async function launchOnForm(overrides) {
  const app = await launchApp(overrides);
  await app.tapControls("Add manually");
  return app;
}

export async function launchWithItems(...fieldSets) {
  const app = await createTestApp();
  for (const fields of fieldSets) await app.addItem(fields);
  await app.launchApp();
  return app;
}
