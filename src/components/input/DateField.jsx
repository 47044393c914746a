import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Sheet } from "@/components/bottomSheet/Sheet";
import { SheetContent } from "@/components/bottomSheet/SheetContent";
import { Button } from "@/components/button/Button";
import { SPACING } from "@/constants/theme";
import { usePlatform } from "@/contexts/PlatformContext";
import { useToday } from "@/contexts/TodayContext";
import { useFormatters } from "@/hooks/useFormatters";
import { toCalendarDate, toLocalDate } from "@/utils/calendarDate";
import { PickerField } from "./PickerField";

function CalendarContent({ title, initialDate, onConfirm }) {
  const { InlineCalendar } = usePlatform().datePicker;
  const { colors, dark } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <SheetContent title={title}>
      <View style={styles.calendar}>
        <InlineCalendar
          date={date}
          onChange={setDate}
          accentColor={colors.primary}
          colorScheme={dark ? "dark" : "light"}
        />
      </View>
      <Button label="Done" style={styles.button} onPress={() => onConfirm(date)} />
    </SheetContent>
  );
}

/** `value` is a calendar date or null. */
export function DateField({ label, value, onChange, ...fieldProps }) {
  const { datePicker } = usePlatform();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const initialDate = toLocalDate(value ?? today);

  function confirmDate(date) {
    setIsSheetVisible(false);
    onChange(toCalendarDate(date));
  }

  function openPicker() {
    Keyboard.dismiss();
    if (datePicker.openDialog) datePicker.openDialog(initialDate, confirmDate);
    else setIsSheetVisible(true);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={value && formatDate(value)}
        icon="calendar-outline"
        onPress={openPicker}
        onClear={() => onChange(null)}
        {...fieldProps}
      />
      <Sheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <CalendarContent title={label} initialDate={initialDate} onConfirm={confirmDate} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: "center" },
  button: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
});
