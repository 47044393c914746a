import { MenuRow } from "@/components/common/MenuRow";
import { usePlatform } from "@/contexts/PlatformContext";

export function NotificationsOffRow({ style }) {
  const { linking } = usePlatform();
  return (
    <MenuRow
      role="link"
      icon="bell-off-outline"
      label="Notifications off in system settings"
      tone="warning"
      trailingIcon="open-in-new"
      style={style}
      onPress={() => linking.openSettings()}
    />
  );
}
