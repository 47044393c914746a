export const INSURANCE_REPORT_OPTIONS = {
  title: "Inventory report",
  hasSummary: true,
  groupBy: "location",
  includesPrice: true,
  includesLocation: true,
  includesNotes: true,
  includesReceipts: true,
  includesLabels: true,
  listsPdfs: true,
};

export const BUYER_SHEET_OPTIONS = {
  ...INSURANCE_REPORT_OPTIONS,
  title: "Item details",
  hasSummary: false,
  includesPrice: false,
  includesLocation: false,
  includesNotes: false,
  includesReceipts: false,
  listsPdfs: false,
};

/** In points. */
export const A4_PAGE = { width: 595, height: 842, margin: 42 };
export const LETTER_PAGE = { width: 612, height: 792, margin: 42 };
export const LETTER_REGIONS = "US CA MX PR PH CL CO CR GT PA SV NI VE BZ".split(" ");
