import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

function InlineCalendar({ date, onChange, accentColor, colorScheme }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={date}
      accentColor={accentColor}
      themeVariant={colorScheme}
      onValueChange={(_event, selectedDate) => onChange(selectedDate)}
    />
  );
}

function openDialog(date, onChange) {
  DateTimePickerAndroid.open({
    mode: "date",
    value: date,
    onValueChange: (_event, selectedDate) => onChange(selectedDate),
  });
}

/** Has exactly one of the two members: Android's picker is a dialog, and iOS's is a view. */
export const datePicker = Platform.OS === "android" ? { openDialog } : { InlineCalendar };
