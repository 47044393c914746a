import { useMemo, useState } from "react";
import { OptionSheet } from "@/components/bottomSheet/OptionSheet";
import { RowCard } from "@/components/card/Card";
import { Section } from "@/components/card/Section";
import { MenuRow } from "@/components/common/MenuRow";
import { SwitchRow } from "@/components/input/SwitchRow";
import { SPREADSHEET_FIELDS } from "@/constants/spreadsheet";
import { useSheetState } from "@/hooks/useSheetState";
import { assignColumnField, describeColumns } from "@/services/csv/columns";
import { truncateText } from "@/utils/text";

const MAX_EXAMPLE_LENGTH = 60;
const FIELD_OPTIONS = Object.entries(SPREADSHEET_FIELDS).map(([value, { label }]) => ({
  value,
  label,
}));

export function ColumnMapping({ sheet, choices, onChange }) {
  const { hasHeaderRow, keepsExtraColumns, columnFields } = choices;
  const { openSheet, getSheetProps } = useSheetState();
  const [editedColumn, setEditedColumn] = useState(null);
  const columns = useMemo(() => describeColumns(sheet, hasHeaderRow), [sheet, hasHeaderRow]);
  const noFieldLabel = keepsExtraColumns ? "Added to Notes" : "Left out";

  function editColumn(column) {
    setEditedColumn(column);
    openSheet("field");
  }

  const renderColumn = (column) => (
    <MenuRow
      key={column.index}
      label={column.header}
      description={truncateText(column.example.replace(/\s+/g, " "), MAX_EXAMPLE_LENGTH)}
      value={SPREADSHEET_FIELDS[columnFields[column.index]]?.label ?? noFieldLabel}
      valueColor={columnFields[column.index] ? "primary" : undefined}
      onPress={() => editColumn(column)}
    />
  );

  return (
    <Section title="Columns">
      <RowCard>
        {!sheet.hasKnownHeaders && (
          <SwitchRow
            label="First row holds column names"
            value={hasHeaderRow}
            onChange={(value) => onChange({ hasHeaderRow: value })}
          />
        )}
        {columns.filter(({ example }) => example).map(renderColumn)}
        <SwitchRow
          label="Add other columns to Notes"
          description="Keeps the columns that have no field"
          value={keepsExtraColumns}
          onChange={(value) => onChange({ keepsExtraColumns: value })}
        />
      </RowCard>
      <OptionSheet
        {...getSheetProps("field")}
        title={editedColumn?.header}
        options={[{ value: null, label: "No field", description: noFieldLabel }, ...FIELD_OPTIONS]}
        selectedValue={columnFields[editedColumn?.index]}
        onSelect={(field) =>
          onChange({ columnFields: assignColumnField(columnFields, editedColumn.index, field) })
        }
      />
    </Section>
  );
}
