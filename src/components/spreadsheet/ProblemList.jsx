import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button/Button";
import { RowCard } from "@/components/card/Card";
import { Section } from "@/components/card/Section";
import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";
import { formatProblem } from "@/services/csv/planImport";

const INITIAL_COUNT = 5;
const PAGE_SIZE = 50;

export function ProblemList({ problems }) {
  const [shownCount, setShownCount] = useState(INITIAL_COUNT);
  if (problems.length === 0) return null;
  return (
    <Section title={`To check (${problems.length.toLocaleString()})`}>
      <RowCard>
        {problems.slice(0, shownCount).map((problem, index) => (
          <AppText key={index} variant="bodyMedium" style={styles.problem}>
            {formatProblem(problem)}
          </AppText>
        ))}
        {problems.length > shownCount && (
          <Button
            label="Show more"
            variant="text"
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
