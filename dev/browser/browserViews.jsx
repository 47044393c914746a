import { useEffect } from "react";
import { toCalendarDate, toLocalDate } from "@/utils/calendarDate";
import { FAKE_BARCODES } from "../fakeLookup";
import { createFakePermission } from "../fakes/fakePermission";

/** What each button holds in front of the fake camera. */
const SAMPLE_CODES = {
  "Known product": [{ type: "ean13", data: FAKE_BARCODES.headphones }],
  "Unknown product": [{ type: "ean13", data: FAKE_BARCODES.unknown }],
  "Slow lookup": [{ type: "upc_a", data: FAKE_BARCODES.slow }],
  "Owned serial": [{ type: "code39", data: "2D01B4471" }],
  "Label with 3 codes": [
    { type: "code128", data: "PN-88213-01" },
    { type: "code39", data: "00A0C914C829" },
    { type: "datamatrix", data: "010454873613258021S0O17B44" },
  ],
};

const STYLES = {
  viewfinder: {
    position: "absolute",
    inset: 0,
    display: "grid",
    placeItems: "center",
    paddingBottom: 190,
  },
  barcode: {
    width: 150,
    height: 70,
    border: "18px solid #f4f1ea",
    transform: "rotate(-4deg)",
    background:
      "repeating-linear-gradient(90deg, #222 0 4px, #f4f1ea 4px 7px, #222 7px 9px, #f4f1ea 9px 14px, #222 14px 21px, #f4f1ea 21px 23px)",
  },
  buttons: {
    position: "absolute",
    top: 68,
    left: 8,
    right: 8,
    display: "flex",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 6,
  },
  button: { padding: "6px 10px", border: 0, borderRadius: 8, background: "#fff", color: "#000" },
  dateInput: { font: "20px Inter_400Regular", padding: 12, margin: 16 },
};

export function createBrowserCamera() {
  let isAvailable = true;

  function BarcodeCamera({ barcodeTypes, isTorchOn, onCodeRead, onUnavailable }) {
    useEffect(() => {
      if (!isAvailable) onUnavailable();
    }, [onUnavailable]);

    const readableEntries = Object.entries(SAMPLE_CODES).filter(([, codes]) =>
      barcodeTypes.includes(codes[0].type),
    );
    return (
      <div style={{ ...STYLES.viewfinder, background: isTorchOn ? "#dcbd8e" : "#a98a5e" }}>
        <div style={STYLES.barcode} />
        <div style={STYLES.buttons}>
          {readableEntries.map(([label, codes]) => (
            <button
              key={label}
              style={STYLES.button}
              onClick={() => codes.forEach((code) => onCodeRead(code))}
            >
              {label}
            </button>
          ))}
        </div>
      </div>
    );
  }

  return {
    ...createFakePermission("granted"),
    BarcodeCamera,
    setIsAvailable(value) {
      isAvailable = value;
    },
  };
}

export function BrowserCalendar({ date, onChange, colorScheme }) {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={toCalendarDate(date)}
      style={{ ...STYLES.dateInput, colorScheme }}
      onChange={({ target }) => target.value && onChange(toLocalDate(target.value))}
    />
  );
}
