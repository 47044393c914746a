import { CurrencySheet } from "@/components/bottomSheet/CurrencySheet";
import { OptionSheet, toOptions } from "@/components/bottomSheet/OptionSheet";
import { RowCard } from "@/components/card/Card";
import { MenuRow } from "@/components/common/MenuRow";
import { APPEARANCE_LABELS, REMINDER_LEAD_DAY_OPTIONS, REMINDERS_OFF } from "@/constants/settings";
import {
  useNotificationPermission,
  useRequestNotificationsMutation,
} from "@/hooks/queries/reminderQueries";
import { useSettings, useUpdateSettingsMutation } from "@/hooks/queries/settingsQueries";
import { useSheetState } from "@/hooks/useSheetState";
import { NotificationsOffRow } from "./NotificationsOffRow";

function formatLeadDays(leadDays) {
  if (leadDays === REMINDERS_OFF) return "Off";
  return leadDays === 0 ? "On the day" : `${leadDays} days before`;
}

export function PreferenceRows() {
  const { defaultCurrency, reminderLeadDays, appearance } = useSettings();
  const { mutate: updateSettings } = useUpdateSettingsMutation();
  const { mutate: requestNotifications } = useRequestNotificationsMutation();
  const isPermissionDenied = useNotificationPermission() === "denied";
  const { openSheet, getSheetProps } = useSheetState();

  return (
    <>
      <RowCard>
        <MenuRow
          icon="cash"
          label="Default currency"
          value={defaultCurrency}
          onPress={() => openSheet("currency")}
        />
        <MenuRow
          icon="bell-outline"
          label="Warranty reminder"
          value={formatLeadDays(reminderLeadDays)}
          onPress={() => openSheet("reminder")}
        />
        {isPermissionDenied && reminderLeadDays !== REMINDERS_OFF && <NotificationsOffRow />}
        <MenuRow
          icon="theme-light-dark"
          label="Appearance"
          value={APPEARANCE_LABELS[appearance]}
          onPress={() => openSheet("appearance")}
        />
      </RowCard>
      <CurrencySheet
        {...getSheetProps("currency")}
        selectedValue={defaultCurrency}
        onSelect={(currency) => updateSettings({ defaultCurrency: currency })}
      />
      <OptionSheet
        {...getSheetProps("reminder")}
        title="Remind me when a warranty ends"
        options={REMINDER_LEAD_DAY_OPTIONS.map((value) => ({
          value,
          label: formatLeadDays(value),
        }))}
        selectedValue={reminderLeadDays}
        onSelect={(leadDays) =>
          updateSettings(
            { reminderLeadDays: leadDays },
            { onSuccess: () => requestNotifications() },
          )
        }
      />
      <OptionSheet
        {...getSheetProps("appearance")}
        title="Appearance"
        options={toOptions(APPEARANCE_LABELS)}
        selectedValue={appearance}
        onSelect={(value) => updateSettings({ appearance: value })}
      />
    </>
  );
}
