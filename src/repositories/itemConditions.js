// Translates the list's search and filters into `{ sql, parameters }` conditions on `items`.
import { getCaseKey } from "@/utils/text";
import { getLastExpiringDate } from "@/utils/warranty";
import { NO_WARRANTY_KEY } from "./itemRows";
import { IN_JSON_ARRAY } from "./sqlFragments";

function createCondition(sql, ...parameters) {
  return { sql, parameters };
}

function joinConditions(conditions, operator) {
  return {
    sql: `(${conditions.map((condition) => condition.sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}

export function buildWarrantyCondition(warrantyState, today) {
  const lastExpiringDate = getLastExpiringDate(today);
  return {
    expired: createCondition("warranty_sort_key < ?", today),
    expiring: createCondition("warranty_sort_key BETWEEN ? AND ?", today, lastExpiringDate),
    active: createCondition(
      "warranty_sort_key > ? AND warranty_sort_key < ?",
      lastExpiringDate,
      NO_WARRANTY_KEY,
    ),
    none: createCondition("warranty_sort_key = ?", NO_WARRANTY_KEY),
  }[warrantyState];
}

function buildCategoryCondition(categoryIds) {
  const categoryKeys = categoryIds.map((categoryId) => categoryId ?? "");
  return createCondition(
    `coalesce(category_id, '') ${IN_JSON_ARRAY}`,
    JSON.stringify(categoryKeys),
  );
}

function buildTermCondition({ term, categoryIds }) {
  const textCondition = createCondition("instr(search_text, ?)", term);
  if (categoryIds.length === 0) return textCondition;
  return joinConditions([textCondition, buildCategoryCondition(categoryIds)], "OR");
}

/** Without a status filter, the list holds owned items and a search covers every status. */
function buildStatusCondition(ownershipStatuses, isSearching) {
  if (ownershipStatuses.length > 0) {
    return createCondition(`ownership_status ${IN_JSON_ARRAY}`, JSON.stringify(ownershipStatuses));
  }
  return isSearching ? null : createCondition("ownership_status = 'owned'");
}

/** `terms` holds `{ term, categoryIds }`: a folded word and the categories whose name has it. */
export function buildMatchCondition({ terms, filters, today }) {
  const { categoryIds, warrantyStates, location, purchasedFrom, purchasedTo } = filters;
  const warrantyConditions = warrantyStates.map((state) => buildWarrantyCondition(state, today));
  const conditions = [
    ...terms.map(buildTermCondition),
    buildStatusCondition(filters.ownershipStatuses, terms.length > 0),
    categoryIds.length > 0 && buildCategoryCondition(categoryIds),
    warrantyConditions.length > 0 && joinConditions(warrantyConditions, "OR"),
    location && createCondition("location_key = ?", getCaseKey(location)),
    purchasedFrom && createCondition("purchase_date >= ?", purchasedFrom),
    purchasedTo && createCondition("purchase_date <= ?", purchasedTo),
  ];
  return joinConditions(conditions.filter(Boolean), "AND");
}
