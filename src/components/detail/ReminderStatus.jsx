import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button/Button";
import { SecondaryText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { NotificationsOffRow } from "@/components/settings/NotificationsOffRow";
import { REMINDERS_OFF } from "@/constants/settings";
import { SPACING } from "@/constants/theme";
import { usePlatform } from "@/contexts/PlatformContext";
import {
  useNotificationPermission,
  useRequestNotificationsMutation,
} from "@/hooks/queries/reminderQueries";
import { useSettings } from "@/hooks/queries/settingsQueries";
import { useFormatters } from "@/hooks/useFormatters";
import { getReminderTime } from "@/utils/reminderTime";

function StatusLine({ icon, text }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} />
      <SecondaryText style={styles.text}>{text}</SecondaryText>
    </View>
  );
}

/** Says when the reminder for a running warranty will come, or why it will not. */
export function ReminderStatus({ warrantyExpiry }) {
  const { clock } = usePlatform();
  const { reminderLeadDays } = useSettings();
  const { formatTimestamp } = useFormatters();
  const permission = useNotificationPermission();
  const { mutate: requestNotifications } = useRequestNotificationsMutation();

  if (reminderLeadDays === REMINDERS_OFF) {
    return <StatusLine icon="bell-off-outline" text="Reminders are off in Settings" />;
  }
  const reminderTime = getReminderTime(warrantyExpiry, reminderLeadDays);
  const dateText = formatTimestamp(reminderTime);
  if (reminderTime <= clock.getNow()) {
    return <StatusLine icon="bell-outline" text={`The reminder date, ${dateText}, has passed`} />;
  }
  if (permission === "denied") return <NotificationsOffRow style={styles.inlineRow} />;
  if (permission === "undetermined") {
    return (
      <Button
        label={`Remind me on ${dateText}`}
        icon="bell-outline"
        variant="tonal"
        size="compact"
        onPress={() => requestNotifications()}
      />
    );
  }
  return <StatusLine icon="bell-outline" text={`Reminder on ${dateText} at 9:00`} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
  inlineRow: { paddingHorizontal: 0, paddingVertical: 0 },
});
