import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Touchable } from "@/components/button/Touchable";
import { AppText } from "@/components/common/AppText";
import { WrappingRow } from "@/components/common/WrappingRow";
import { RADII, SHADOWS, SPACING } from "@/constants/theme";
import { useSettings } from "@/hooks/queries/settingsQueries";
import { setFilters, useItemListStore } from "@/hooks/store/useItemListStore";
import { useFormatters } from "@/hooks/useFormatters";

const PENDING_VALUE = "…";
const MAX_LARGE_VALUE_LENGTH = 10;

function TileText({ values: [mainValue, ...otherValues], label, color }) {
  return (
    <>
      <AppText
        variant={mainValue.length > MAX_LARGE_VALUE_LENGTH ? "titleMedium" : "titleLarge"}
        color={color}
      >
        {mainValue}
      </AppText>
      {otherValues.map((value) => (
        <AppText key={value} variant="titleSmall">
          + {value}
        </AppText>
      ))}
      <AppText variant="labelSmall" color={color ?? "onSurfaceVariant"}>
        {label}
      </AppText>
    </>
  );
}

function ExpiringTile({ expiringCount }) {
  const { colors } = useTheme();
  const filters = useItemListStore((state) => state.filters);
  const isActive = filters.warrantyStates.join() === "expiring";
  const isHighlighted = isActive || expiringCount > 0;
  const surface = {
    backgroundColor: isHighlighted ? colors.warningContainer : colors.surface,
    borderColor: isActive ? colors.warning : "transparent",
  };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isActive}
      aria-label={`Expiring soon, ${expiringCount ?? "counting"}`}
      style={[styles.tile, surface]}
      onPress={() => setFilters({ ...filters, warrantyStates: isActive ? [] : ["expiring"] })}
    >
      <TileText
        values={[expiringCount?.toLocaleString() ?? PENDING_VALUE]}
        label="Expiring soon"
        color={isHighlighted ? "warning" : undefined}
      />
    </Touchable>
  );
}

/** `summary` is undefined while it loads. */
export function SummaryTiles({ summary }) {
  const surface = { backgroundColor: useTheme().colors.surface };
  const { defaultCurrency } = useSettings();
  const { formatPrice } = useFormatters();

  function formatTotals(totals) {
    const isDefault = ({ currency }) => Number(currency === defaultCurrency);
    const shownTotals = totals.length > 0 ? totals : [{ currency: defaultCurrency, totalMinor: 0 }];
    return [...shownTotals]
      .sort((first, second) => isDefault(second) - isDefault(first))
      .map(({ totalMinor, currency }) =>
        formatPrice(totalMinor, currency, { omitsZeroFraction: true }),
      );
  }

  return (
    <WrappingRow style={styles.tiles}>
      <View accessible style={[styles.tile, surface]}>
        <TileText
          values={[summary?.itemCount.toLocaleString() ?? PENDING_VALUE]}
          label={summary?.itemCount === 1 ? "Item" : "Items"}
        />
      </View>
      <View accessible style={[styles.tile, surface]}>
        <TileText
          values={summary ? formatTotals(summary.totals) : [PENDING_VALUE]}
          label="Purchase value"
        />
      </View>
      <ExpiringTile expiringCount={summary?.expiringCount} />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch", rowGap: SPACING.sm },
  tile: {
    flexGrow: 1,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
});
