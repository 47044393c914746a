import { StateMessage } from "@/components/common/EmptyState";
import { FileJobStopped, ShowItemsButton } from "@/components/common/FileJobStates";
import { SkeletonRows } from "@/components/common/SkeletonRows";
import { StackHeader } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { ImportPreview } from "@/components/spreadsheet/ImportPreview";
import { ProblemList } from "@/components/spreadsheet/ProblemList";
import { useApplyImportMutation, useReadSheetMutation } from "@/hooks/queries/spreadsheetQueries";
import { usePickedFile } from "@/hooks/usePickedFile";
import { formatCount } from "@/utils/text";

function describeResult({ addedItemCount, addedCategoryCount, existingItemCount }) {
  return [
    `${formatCount(addedItemCount, "item")} added.`,
    addedCategoryCount > 0 &&
      `${formatCount(addedCategoryCount, "category", "categories")} created.`,
    existingItemCount > 0 &&
      `${formatCount(existingItemCount, "item")} already here and left unchanged.`,
  ]
    .filter(Boolean)
    .join(" ");
}

function ImportFlow({ uri, name }) {
  const reading = useReadSheetMutation();
  const importing = useApplyImportMutation();
  usePickedFile(uri, reading.mutate);

  if (importing.data) {
    return (
      <ScrollContent>
        <StateMessage
          icon="check"
          tone="success"
          title="Import complete"
          message={describeResult(importing.data)}
        >
          <ShowItemsButton />
        </StateMessage>
        <ProblemList problems={importing.variables.problems} />
      </ScrollContent>
    );
  }
  if (reading.isError || reading.data === null) {
    return (
      <FileJobStopped
        error={reading.error}
        screenName="Import"
        onRetry={() => reading.mutate(uri)}
      />
    );
  }
  if (!reading.data) return <SkeletonRows />;
  return <ImportPreview uri={uri} name={name} sheet={reading.data} onImport={importing.mutate} />;
}

export function ImportScreen({ route }) {
  return (
    <Screen>
      <StackHeader title="Import spreadsheet" />
      <ImportFlow key={route.params.uri} {...route.params} />
    </Screen>
  );
}
