import { useState } from "react";
import { Button } from "@/components/button/Button";
import { Footer } from "@/components/layout/Footer";
import { StackHeader } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { ReportOptions } from "@/components/report/ReportOptions";
import { ReportParts } from "@/components/report/ReportParts";
import { BUYER_SHEET_OPTIONS, INSURANCE_REPORT_OPTIONS } from "@/constants/report";
import { useItemQuery } from "@/hooks/queries/itemQueries";
import { useCreateReportMutation } from "@/hooks/queries/reportQueries";
import { getSelectedItemIds } from "@/hooks/store/useItemListStore";
import { formatCount } from "@/utils/text";

function getReportedIds({ scope, itemId }) {
  if (scope === "all") return undefined;
  return scope === "selection" ? getSelectedItemIds() : [itemId];
}

function useReportSubject(selectedIds) {
  const onlyItem = useItemQuery(selectedIds?.length === 1 ? selectedIds[0] : null).data;
  if (!selectedIds) return "Everything you own";
  return onlyItem?.name ?? formatCount(selectedIds.length, "item");
}

/** `scope` is "all", "selection", or "item" or "buyer" with an `itemId`. */
export function ReportScreen({ route }) {
  const isBuyerSheet = route.params.scope === "buyer";
  const [selectedIds] = useState(() => getReportedIds(route.params));
  const [options, setOptions] = useState(
    isBuyerSheet ? BUYER_SHEET_OPTIONS : INSURANCE_REPORT_OPTIONS,
  );
  const { mutate: createReport, data: parts, reset } = useCreateReportMutation();
  const subject = useReportSubject(selectedIds);

  return (
    <Screen>
      <StackHeader title={isBuyerSheet ? "Buyer's sheet" : "Insurance report"} />
      <ScrollContent>
        {parts ? (
          <ReportParts parts={parts} />
        ) : (
          <ReportOptions subject={subject} options={options} onChange={setOptions} />
        )}
      </ScrollContent>
      <Footer>
        {parts ? (
          <Button label="Change options" variant="tonal" onPress={reset} />
        ) : (
          <Button label="Create PDF" onPress={() => createReport({ selectedIds, options })} />
        )}
      </Footer>
    </Screen>
  );
}
