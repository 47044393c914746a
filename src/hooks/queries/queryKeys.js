const RECORDS = "records";

/** Every key that reads the database starts with `records`, which each write invalidates. */
export const queryKeys = {
  records: [RECORDS],
  hasAnyItem: [RECORDS, "hasAnyItem"],
  itemPages: (query) => [RECORDS, "itemPages", query],
  ownedSummary: (today) => [RECORDS, "ownedSummary", today],
  item: (itemId) => [RECORDS, "item", itemId],
  fieldValues: (field) => [RECORDS, "fieldValues", field],
  categories: [RECORDS, "categories"],
  categoryCounts: [RECORDS, "categoryCounts"],
  backupStatus: (inputs) => [RECORDS, "backupStatus", inputs],
  importPlan: (uri, choices) => ["importPlan", uri, choices],
  settings: ["settings"],
  notificationPermission: ["notificationPermission"],
};
