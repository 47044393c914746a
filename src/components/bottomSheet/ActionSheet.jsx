import { MenuRow } from "@/components/common/MenuRow";
import { Sheet } from "./Sheet";
import { SheetContent } from "./SheetContent";

/** Each action holds the props of a MenuRow. Falsy entries are skipped. */
export function ActionRows({ actions, onClose }) {
  return actions.filter(Boolean).map(({ onPress, ...rowProps }) => (
    <MenuRow
      key={rowProps.label}
      trailingIcon={null}
      {...rowProps}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  ));
}

export function ActionSheet({ title, actions, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <SheetContent title={title}>
        <ActionRows actions={actions} onClose={sheetProps.onClose} />
      </SheetContent>
    </Sheet>
  );
}
