import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button/Button";
import { Card, RowCard } from "@/components/card/Card";
import { Section } from "@/components/card/Section";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { ErrorState } from "@/components/common/ErrorState";
import { Notice } from "@/components/common/Notice";
import { SkeletonRows } from "@/components/common/SkeletonRows";
import { ChipGroup } from "@/components/input/ChipGroup";
import { Footer } from "@/components/layout/Footer";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { SPACING } from "@/constants/theme";
import { useImportPlanQuery } from "@/hooks/queries/spreadsheetQueries";
import { useFormatters } from "@/hooks/useFormatters";
import { guessChoices } from "@/services/csv/columns";
import { formatBrandAndModel, formatCount } from "@/utils/text";
import { ColumnMapping } from "./ColumnMapping";
import { ProblemList } from "./ProblemList";

const PREVIEW_ITEM_COUNT = 3;

function QuestionCard({ question: { header, example, options }, answer, onAnswer }) {
  return (
    <Card style={styles.block}>
      <AppText variant="titleMedium">
        How should {example} in {header} be read?
      </AppText>
      <ChipGroup role="radio" options={options} selectedValues={[answer]} onPress={onAnswer} />
    </Card>
  );
}

function EntryPreview({ entry }) {
  const { formatDate, formatPrice } = useFormatters();
  const facts = [
    formatBrandAndModel(entry),
    entry.serial,
    entry.purchaseDate && formatDate(entry.purchaseDate),
    entry.priceMinor !== null && formatPrice(entry.priceMinor, entry.currency),
    entry.quantity > 1 && `×${entry.quantity}`,
    entry.storageLocation,
  ].filter(Boolean);
  return (
    <View style={styles.entry}>
      <AppText variant="titleMedium">{entry.name}</AppText>
      {facts.length > 0 && <SecondaryText>{facts.join(" · ")}</SecondaryText>}
    </View>
  );
}

function describeFile(name, { entries, nonItemRowCount }) {
  const skippedText = ` Left out: ${formatCount(nonItemRowCount, "row")} of titles, totals or folders.`;
  return `${formatCount(entries.length, "item")} found in ${name}.${nonItemRowCount > 0 ? skippedText : ""}`;
}

export function ImportPreview({ uri, name, sheet, onImport }) {
  const [choices, setChoices] = useState(() => guessChoices(sheet));
  const { data: plan, error, isFetching, refetch } = useImportPlanQuery({ uri, sheet, choices });
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!plan) return <SkeletonRows />;

  const updateChoices = (changes) => setChoices({ ...choices, ...changes });
  const needsNameColumn = plan.entries.length === 0 && !choices.columnFields.includes("name");
  const hasOpenQuestion = plan.questions.some(({ field }) => !choices.answers[field]);

  return (
    <>
      <ScrollContent>
        {needsNameColumn ? (
          <Notice
            tone="warning"
            text="Tap the column that holds the item names, and choose Name."
          />
        ) : (
          <Notice text={describeFile(name, plan)} />
        )}
        {plan.questions.map((question) => (
          <QuestionCard
            key={question.field}
            question={question}
            answer={choices.answers[question.field]}
            onAnswer={(answer) =>
              updateChoices({ answers: { ...choices.answers, [question.field]: answer } })
            }
          />
        ))}
        {plan.entries.length > 0 && (
          <Section title="First items">
            <RowCard>
              {plan.entries.slice(0, PREVIEW_ITEM_COUNT).map((entry) => (
                <EntryPreview key={entry.id} entry={entry} />
              ))}
            </RowCard>
          </Section>
        )}
        {!needsNameColumn && <ProblemList problems={plan.problems} />}
        <ColumnMapping sheet={sheet} choices={choices} onChange={updateChoices} />
      </ScrollContent>
      <Footer>
        <Button
          label={
            hasOpenQuestion
              ? "Answer the question above"
              : `Import ${formatCount(plan.entries.length, "item")}`
          }
          isBusy={isFetching}
          disabled={isFetching || hasOpenQuestion || plan.entries.length === 0}
          onPress={() => onImport(plan)}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  block: { padding: SPACING.lg, gap: SPACING.xs },
  entry: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
