import { JPEG_MIME_TYPE } from "@/constants/files";
import { getBarcodeKey } from "@/utils/barcode";
import { getIdentifierKey } from "@/utils/searchText";
import { buildMatchCondition, buildWarrantyCondition } from "./itemConditions";
import { ITEM_JSON_ARGUMENTS, selectItemObjects } from "./itemRows";
import { IN_JSON_ARRAY } from "./sqlFragments";

const SORT_ORDERS = {
  name: { column: "name_sort_key", direction: "ASC", operator: ">" },
  purchaseDate: { column: "purchase_sort_key", direction: "DESC", operator: "<" },
  warrantyExpiry: { column: "warranty_sort_key", direction: "ASC", operator: ">" },
  dateAdded: { column: "created_at", direction: "DESC", operator: "<" },
};

const ROW_JSON_ARGUMENTS = `${ITEM_JSON_ARGUMENTS},
  'categoryName', categories.name,
  'categoryIcon', categories.icon,
  'coverFilePath', (SELECT file_path FROM attachments
    WHERE item_id = items.id AND mime_type = '${JPEG_MIME_TYPE}'
    ORDER BY kind <> 'photo', sort_order LIMIT 1)`;
const CATEGORY_JOIN = "LEFT JOIN categories ON categories.id = items.category_id";

/** Returns the owned items that follow `lastItem`, by keyset, so every page costs the same. */
export function listOwnedItems(connection, { sort, lastItem, limit }) {
  const { column, direction, operator } = SORT_ORDERS[sort];
  const keysetSql = lastItem ? `AND (items.${column}, items.id) ${operator} (?, ?)` : "";
  return selectItemObjects(
    connection,
    `SELECT json_object(${ROW_JSON_ARGUMENTS}, 'sortKey', items.${column}) AS item
     FROM items ${CATEGORY_JOIN}
     WHERE ownership_status = 'owned' ${keysetSql}
     ORDER BY items.${column} ${direction}, items.id ${direction} LIMIT ?`,
    lastItem ? [lastItem.sortKey, lastItem.id, limit] : [limit],
  );
}

export async function summarizeOwnedItems(connection, today) {
  const expiring = buildWarrantyCondition("expiring", today);
  const currencyRows = await connection.getAllRows(
    `SELECT currency, count(*) AS itemCount, count(price_minor) AS pricedCount,
       total(1.0 * price_minor * quantity) AS totalMinor
     FROM items WHERE ownership_status = 'owned' GROUP BY currency`,
  );
  const [{ expiringCount }] = await connection.getAllRows(
    `SELECT count(*) AS expiringCount FROM items
     WHERE ownership_status = 'owned' AND ${expiring.sql}`,
    expiring.parameters,
  );
  return {
    itemCount: currencyRows.reduce((sum, row) => sum + row.itemCount, 0),
    totals: currencyRows
      .filter((row) => row.pricedCount > 0)
      .map(({ currency, totalMinor }) => ({ currency, totalMinor })),
    expiringCount,
  };
}

/**
 * Scans the table once for the sorted ids of all matches and their summary. Items that are not
 * owned add to the totals only when the status filter asks for them.
 */
export async function findMatches(connection, { terms, filters, sort, today }) {
  const { column, direction } = SORT_ORDERS[sort];
  const match = buildMatchCondition({ terms, filters, today });
  const expiring = buildWarrantyCondition("expiring", today);
  const [result] = await connection.getAllRows(
    `WITH matches AS MATERIALIZED (
       SELECT id, ${column} AS sort_key, currency,
         iif(? OR ownership_status = 'owned', 1.0 * price_minor * quantity, NULL) AS value_minor,
         ownership_status = 'owned' AND ${expiring.sql} AS is_expiring
       FROM items NOT INDEXED WHERE ${match.sql}
     )
     SELECT
       json_group_array(id ORDER BY sort_key ${direction}, id ${direction}) AS itemIds,
       total(is_expiring) AS expiringCount,
       (SELECT json_group_array(json_object('currency', currency, 'totalMinor', total_minor))
        FROM (SELECT currency, total(value_minor) AS total_minor FROM matches
              WHERE value_minor IS NOT NULL GROUP BY currency)) AS totals
     FROM matches`,
    [filters.ownershipStatuses.length > 0, ...expiring.parameters, ...match.parameters],
  );
  const itemIds = JSON.parse(result.itemIds);
  const totals = JSON.parse(result.totals);
  return {
    itemIds,
    summary: { itemCount: itemIds.length, totals, expiringCount: result.expiringCount },
  };
}

/** Returns list rows in the order of `itemIds`. */
export function listItemsByIds(connection, itemIds) {
  return selectItemObjects(
    connection,
    `SELECT json_object(${ROW_JSON_ARGUMENTS}) AS item FROM json_each(?) AS ids
     JOIN items ON items.id = ids.value ${CATEGORY_JOIN} ORDER BY ids.key`,
    [JSON.stringify(itemIds)],
  );
}

/** Returns list rows for the items whose serial or barcode equals one of `codes`. */
export function listItemsByCodes(connection, codes) {
  return selectItemObjects(
    connection,
    `SELECT json_object(${ROW_JSON_ARGUMENTS}) AS item FROM items ${CATEGORY_JOIN}
     WHERE serial_key ${IN_JSON_ARRAY} OR barcode_key ${IN_JSON_ARRAY} ORDER BY name_sort_key`,
    [JSON.stringify(codes.map(getIdentifierKey)), JSON.stringify(codes.map(getBarcodeKey))],
  );
}
