import { View } from "react-native";
import { createFakePermission } from "../../dev/fakes/fakePermission";

/** Like the real camera, it reports only the `barcodeTypes` that it was asked for. */
export function createFakeCamera() {
  function BarcodeCamera({ barcodeTypes, onCodeRead, ...props }) {
    const readCode = (code) => barcodeTypes.includes(code.type) && onCodeRead(code);
    return <View testID="camera" onCodeRead={readCode} {...props} />;
  }
  return { ...createFakePermission("granted"), BarcodeCamera };
}

/** Has the shape of the adapter on `platformName`, and picks the date given to `setNextDate`. */
export function createFakeDatePicker(platformName) {
  let nextDate = null;
  const setNextDate = (calendarDate) => {
    nextDate = new Date(`${calendarDate}T12:00:00`);
  };
  if (platformName === "android") {
    return { setNextDate, openDialog: (_date, onChange) => onChange(nextDate) };
  }
  return {
    setNextDate,
    InlineCalendar: ({ onChange }) => <View testID="calendar" onPick={() => onChange(nextDate)} />,
  };
}
