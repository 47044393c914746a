import { Badge } from "@/components/common/Badge";
import { OWNERSHIP_STATUS_LABELS } from "@/constants/item";
import { useToday } from "@/contexts/TodayContext";
import { getWarrantyLabel, getWarrantyState } from "@/utils/warranty";

const WARRANTY_TONES = { active: "success", expiring: "warning", expired: "error" };

export function WarrantyBadge({ item }) {
  const today = useToday();
  const label = getWarrantyLabel(item, today);
  return label && <Badge label={label} tone={WARRANTY_TONES[getWarrantyState(item, today)]} />;
}

/** An item that is no longer owned shows its status in place of its warranty. */
export function StatusBadge({ item }) {
  if (item.ownershipStatus === "owned") return <WarrantyBadge item={item} />;
  return <Badge label={OWNERSHIP_STATUS_LABELS[item.ownershipStatus]} tone="primary" />;
}
