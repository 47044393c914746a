import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { SheetContent } from "@/components/bottomSheet/SheetContent";
import { Button } from "@/components/button/Button";
import { Touchable } from "@/components/button/Touchable";
import { WrappingRow } from "@/components/common/WrappingRow";
import { TextField } from "@/components/input/TextField";
import { CATEGORY_ICONS } from "@/constants/categories";
import { RADII } from "@/constants/theme";
import { getErrorMessage } from "@/errors/getErrorMessage";
import { useSaveCategoryMutation } from "@/hooks/queries/categoryQueries";
import { categoryEntrySchema } from "@/validation/categorySchema";
import { CategoryIcon, getCategoryIconName } from "./CategoryIcon";

function IconPicker({ selectedIcon, onSelect }) {
  const { colors } = useTheme();
  return (
    <WrappingRow role="radiogroup" aria-label="Icon" style={styles.icons}>
      {Object.entries(CATEGORY_ICONS).map(([icon, { label }]) => (
        <Touchable
          key={icon}
          role="radio"
          aria-label={`${label} icon`}
          aria-checked={icon === selectedIcon}
          style={[styles.icon, icon === selectedIcon && { borderColor: colors.primary }]}
          onPress={() => onSelect(icon)}
        >
          <CategoryIcon category={{ icon }} />
        </Touchable>
      ))}
    </WrappingRow>
  );
}

/** The content of a sheet that edits `category`, or creates one when it is null. */
export function CategoryEditor({ category, onSaved }) {
  const { mutate: saveCategory, isPending } = useSaveCategoryMutation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { name: category?.name ?? "", icon: getCategoryIconName(category ?? {}) },
    resolver: zodResolver(categoryEntrySchema),
  });
  const name = useController({ control, name: "name" });
  const icon = useController({ control, name: "icon" });

  const submitCategory = handleSubmit((fields) =>
    saveCategory(
      { id: category?.id, ...fields },
      {
        onSuccess: onSaved,
        onError: (error) => setError("name", { message: getErrorMessage(error).title }),
      },
    ),
  );

  return (
    <SheetContent title={category ? "Edit category" : "New category"} isPadded>
      <TextField
        label="Category name"
        value={name.field.value}
        error={name.fieldState.error?.message}
        autoFocus
        returnKeyType="done"
        onChangeText={name.field.onChange}
        onSubmitEditing={submitCategory}
      />
      <IconPicker selectedIcon={icon.field.value} onSelect={icon.field.onChange} />
      <Button label="Save category" isBusy={isPending} onPress={submitCategory} />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  icons: { justifyContent: "center", rowGap: 4 },
  icon: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: RADII.button },
});
