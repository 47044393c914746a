import { StyleSheet } from "react-native";
import { Card } from "@/components/card/Card";
import { Section } from "@/components/card/Section";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { ProgressBar } from "@/components/common/ProgressBar";
import { WrappingRow } from "@/components/common/WrappingRow";
import { WarrantyBadge } from "@/components/item/ItemBadges";
import { SPACING } from "@/constants/theme";
import { useToday } from "@/contexts/TodayContext";
import { useFormatters } from "@/hooks/useFormatters";
import { countDaysBetween } from "@/utils/calendarDate";
import { formatCount } from "@/utils/text";
import { getWarrantyState } from "@/utils/warranty";
import { ReminderStatus } from "./ReminderStatus";

const BAR_COLORS = { active: "success", expiring: "warningBar", expired: "outline" };

function describeRemainingTime({ hasLifetimeWarranty, warrantyExpiry }, today) {
  if (hasLifetimeWarranty) return "Does not expire";
  const dayCount = countDaysBetween(today, warrantyExpiry);
  if (dayCount < 0) return `Ended ${formatCount(-dayCount, "day")} ago`;
  return dayCount === 0 ? "Last day" : `${formatCount(dayCount, "day")} remaining`;
}

function WarrantyPeriod({ item: { purchaseDate, warrantyExpiry }, state }) {
  const today = useToday();
  const { formatDate } = useFormatters();
  if (!purchaseDate) return <SecondaryText>Until {formatDate(warrantyExpiry)}</SecondaryText>;

  const totalDayCount = Math.max(1, countDaysBetween(purchaseDate, warrantyExpiry));
  return (
    <>
      <ProgressBar
        label="Warranty used"
        fraction={countDaysBetween(purchaseDate, today) / totalDayCount}
        color={BAR_COLORS[state]}
      />
      <WrappingRow style={styles.spread}>
        <SecondaryText>{formatDate(purchaseDate)}</SecondaryText>
        <SecondaryText>{formatDate(warrantyExpiry)}</SecondaryText>
      </WrappingRow>
    </>
  );
}

export function WarrantySection({ item }) {
  const today = useToday();
  const state = getWarrantyState(item, today);
  if (state === "none") return null;
  const hasExpiry = !item.hasLifetimeWarranty;
  const canRemind = hasExpiry && state !== "expired" && item.ownershipStatus === "owned";

  return (
    <Section title="Warranty">
      <Card isPadded style={styles.card}>
        <WrappingRow style={styles.spread}>
          <AppText variant="titleMedium">{describeRemainingTime(item, today)}</AppText>
          <WarrantyBadge item={item} />
        </WrappingRow>
        {hasExpiry && <WarrantyPeriod item={item} state={state} />}
        {canRemind && <ReminderStatus warrantyExpiry={item.warrantyExpiry} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  spread: { justifyContent: "space-between", rowGap: SPACING.xs },
});
