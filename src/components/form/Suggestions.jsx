import { useFormContext, useWatch } from "react-hook-form";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components/button/Chip";
import { SPACING } from "@/constants/theme";
import { useFieldValuesQuery } from "@/hooks/queries/itemQueries";
import { filterSuggestions } from "@/utils/suggestions";

/** Offers the values that the owner's other items have in the field `name`. */
export function Suggestions({ name }) {
  const { setValue } = useFormContext();
  const typedText = useWatch({ name });
  const suggestions = filterSuggestions(useFieldValuesQuery(name).data ?? [], typedText);
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((value) => (
        <Chip key={value} label={value} icon="history" onPress={() => setValue(name, value)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm },
});
