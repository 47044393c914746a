import { RowCard } from "@/components/card/Card";
import { DetailRow } from "@/components/card/DetailRow";
import { Section } from "@/components/card/Section";
import { getCategoryIconName } from "@/components/category/CategoryIcon";
import { UNCATEGORIZED_LABEL } from "@/constants/item";
import { useFormatters } from "@/hooks/useFormatters";

/** Hides the rows without a value, and itself when none is left. */
function FactSection({ title, rows }) {
  const filledRows = rows.filter((row) => row.value);
  if (filledRows.length === 0) return null;
  return (
    <Section title={title}>
      <RowCard>
        {filledRows.map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      </RowCard>
    </Section>
  );
}

export function FactSections({ item }) {
  const { formatDate, formatPrice } = useFormatters();
  const { priceMinor, currency, quantity, purchaseDate, category } = item;
  const hasPrice = priceMinor !== null;
  const isMultiple = quantity > 1;

  return (
    <>
      <FactSection
        title="Purchase"
        rows={[
          {
            icon: "tag-outline",
            label: isMultiple ? "Price each" : "Price",
            value: hasPrice && formatPrice(priceMinor, currency),
          },
          {
            icon: "layers-outline",
            label: "Quantity",
            value: isMultiple && quantity.toLocaleString(),
          },
          {
            icon: "sigma",
            label: "Total",
            value: hasPrice && isMultiple && formatPrice(priceMinor * quantity, currency),
          },
          { icon: "store-outline", label: "Purchased at", value: item.purchasePlace },
          {
            icon: "calendar-outline",
            label: "Date",
            value: purchaseDate && formatDate(purchaseDate),
          },
        ]}
      />
      <FactSection
        title="Product"
        rows={[
          { icon: "domain", label: "Brand", value: item.brand },
          {
            icon: getCategoryIconName(category),
            label: "Category",
            value: category?.name ?? UNCATEGORIZED_LABEL,
          },
        ]}
      />
      <FactSection
        title="Location"
        rows={[{ icon: "map-marker-outline", label: "Stored in", value: item.storageLocation }]}
      />
    </>
  );
}
