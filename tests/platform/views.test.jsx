import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { Platform } from "react-native";
import { camera } from "@/platform/camera";
import { datePicker } from "@/platform/datePicker";

jest.mock("expo-camera", () => ({ CameraView: jest.fn(() => null) }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderCamera(props) {
  render(<camera.BarcodeCamera barcodeTypes={["ean13"]} {...props} />);
  return CameraView.mock.lastCall[0];
}

test("the camera gets the barcode types and the torch state", () => {
  expect(renderCamera({ isTorchOn: true })).toMatchObject({
    facing: "back",
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ["ean13"] },
  });
});

test("the camera reports Android's raw value in place of its display value", () => {
  const onCodeRead = jest.fn();

  renderCamera({ onCodeRead }).onBarcodeScanned({
    type: "datamatrix",
    data: "21A10B",
    raw: "21A\x1d10B",
  });

  expect(onCodeRead).toHaveBeenCalledWith({ type: "datamatrix", data: "21A\x1d10B" });
});

test("the platform's date picker starts on the date and reports the picked one", () => {
  const [date, pickedDate] = [new Date(2026, 5, 7), new Date(2026, 5, 8)];
  const onChange = jest.fn();
  const openPicker = Platform.select({
    android() {
      datePicker.openDialog(date, onChange);
      return DateTimePickerAndroid.open.mock.lastCall[0];
    },
    ios() {
      render(<datePicker.InlineCalendar date={date} onChange={onChange} />);
      return DateTimePicker.mock.lastCall[0];
    },
  });

  const { mode, value, onValueChange } = openPicker();
  onValueChange({}, pickedDate);

  expect({ mode, value }).toEqual({ mode: "date", value: date });
  expect(onChange).toHaveBeenCalledWith(pickedDate);
});
