import { Chip } from "@/components/button/Chip";
import { Section } from "@/components/card/Section";
import { WrappingRow } from "@/components/common/WrappingRow";
import { SUGGESTED_CATEGORIES } from "@/constants/categories";
import { useFindOrCreateCategoryMutation } from "@/hooks/queries/categoryQueries";
import { getCaseKey } from "@/utils/text";

/** Offers the common categories that are not among `categories`. A tap creates one. */
export function SuggestedCategories({ categories, onCreated }) {
  const { mutate: findOrCreateCategory } = useFindOrCreateCategoryMutation();
  const nameKeys = categories.map(({ name }) => getCaseKey(name));
  const suggestions = SUGGESTED_CATEGORIES.filter(
    ({ name }) => !nameKeys.includes(getCaseKey(name)),
  );
  if (suggestions.length === 0) return null;

  return (
    <Section title="Suggestions">
      <WrappingRow>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.name}
            label={suggestion.name}
            icon={suggestion.icon}
            onPress={() => findOrCreateCategory(suggestion, { onSuccess: onCreated })}
          />
        ))}
      </WrappingRow>
    </Section>
  );
}
