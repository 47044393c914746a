import { useState } from "react";
import { toOptions } from "@/components/bottomSheet/OptionSheet";
import { Sheet } from "@/components/bottomSheet/Sheet";
import { SheetContent } from "@/components/bottomSheet/SheetContent";
import { Button } from "@/components/button/Button";
import { SecondaryText } from "@/components/common/AppText";
import { ChipGroup } from "@/components/input/ChipGroup";
import { DateField } from "@/components/input/DateField";
import { OWNERSHIP_STATUS_LABELS } from "@/constants/item";
import { useToday } from "@/contexts/TodayContext";

function StatusForm({ item, onSubmit }) {
  const today = useToday();
  const [status, setStatus] = useState(item?.ownershipStatus);
  const [date, setDate] = useState(item?.ownershipStatusDate ?? today);
  const hasDate = status !== undefined && status !== "owned";

  return (
    <SheetContent title="Status" isPadded>
      <ChipGroup
        role="radio"
        options={toOptions(OWNERSHIP_STATUS_LABELS)}
        selectedValues={[status]}
        onPress={setStatus}
      />
      {hasDate && <DateField label="Date" value={date} onChange={setDate} />}
      <SecondaryText>
        An item that you no longer own keeps its record and pictures. It leaves the list, the totals
        and the reminders, and you can still find it with search or the Status filter.
      </SecondaryText>
      <Button
        label="Save status"
        disabled={status === undefined}
        onPress={() =>
          onSubmit({ ownershipStatus: status, ownershipStatusDate: hasDate ? date : null })
        }
      />
    </SheetContent>
  );
}

/** `item` is omitted for a selection. `onSubmit` receives the two status fields. */
export function StatusSheet({ item, onSubmit, ...sheetProps }) {
  function submitStatus(changes) {
    sheetProps.onClose();
    onSubmit(changes);
  }

  return (
    <Sheet {...sheetProps}>
      <StatusForm item={item} onSubmit={submitStatus} />
    </Sheet>
  );
}
