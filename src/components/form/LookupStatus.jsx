import { useState } from "react";
import { useController } from "react-hook-form";
import { Chip } from "@/components/button/Chip";
import { Notice } from "@/components/common/Notice";
import { ProductDataCredit } from "@/components/common/ProductDataCredit";
import { WrappingRow } from "@/components/common/WrappingRow";
import { useFindOrCreateCategoryMutation } from "@/hooks/queries/categoryQueries";
import { categoryEntrySchema } from "@/validation/categorySchema";

const STATUS_NOTICES = {
  pending: { text: "Looking up the barcode…" },
  notFound: { text: "No product info found — enter details manually" },
  offline: { text: "Lookup unavailable offline", tone: "warning" },
};

function CategorySuggestion({ name }) {
  const { field } = useController({ name: "categoryId" });
  const { mutate: findOrCreateCategory } = useFindOrCreateCategoryMutation();
  if (field.value || !categoryEntrySchema.safeParse({ name }).success) return null;
  return (
    <Chip
      label={`Add to ${name}`}
      icon="shape-outline"
      onPress={() => findOrCreateCategory({ name }, { onSuccess: ({ id }) => field.onChange(id) })}
    />
  );
}

function PhotoSuggestion({ imageUrl, onAddPhoto }) {
  const [isRequested, setIsRequested] = useState(false);

  async function addPhoto() {
    setIsRequested(true);
    const addedIds = await onAddPhoto(imageUrl);
    setIsRequested(addedIds.length > 0);
  }

  return isRequested ? null : <Chip label="Add as photo" icon="image-plus" onPress={addPhoto} />;
}

export function LookupStatus({ outcome, onAddPhoto }) {
  const { status, fields, filledFieldCount, categoryName, imageUrl } = outcome;
  if (status === "owned") {
    const prefix = filledFieldCount > 0 ? "Filled in from" : "Same barcode as";
    return <Notice tone="success" text={`${prefix} your ${fields.name}`} />;
  }
  if (status !== "found") return <Notice {...STATUS_NOTICES[status]} />;

  return (
    <Notice
      tone="success"
      text={filledFieldCount > 0 ? "Product details filled in" : "Product found"}
    >
      <WrappingRow>
        {imageUrl && <PhotoSuggestion imageUrl={imageUrl} onAddPhoto={onAddPhoto} />}
        <CategorySuggestion name={categoryName} />
      </WrappingRow>
      <ProductDataCredit />
    </Notice>
  );
}
