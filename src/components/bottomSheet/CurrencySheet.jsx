import currencies from "currency-codes/data";
import { SearchableOptionSheet } from "./SearchableOptionSheet";

const COMMON_CODES = ["USD", "EUR", "GBP", "JPY", "CAD", "AUD", "CHF"];
const NAMES_BY_CODE = new Map(currencies.map(({ code, currency }) => [code, currency]));

/** Lists the selected currency, then the common ones, then the rest of ISO 4217. */
function listCurrencyOptions(selectedCode) {
  const codes = new Set([selectedCode, ...COMMON_CODES, ...NAMES_BY_CODE.keys()]);
  return [...codes].map((code) => ({
    value: code,
    label: code,
    description: NAMES_BY_CODE.get(code),
  }));
}

export function CurrencySheet(props) {
  return (
    <SearchableOptionSheet
      title="Currency"
      searchLabel="Search currencies"
      options={listCurrencyOptions(props.selectedValue)}
      {...props}
    />
  );
}
