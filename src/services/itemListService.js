import { ITEM_PAGE_SIZE } from "@/constants/limits";
import * as categoryRepository from "@/repositories/categoryRepository";
import * as itemListRepository from "@/repositories/itemListRepository";
import * as itemRepository from "@/repositories/itemRepository";
import { hasListCriteria } from "@/utils/filters";
import { getSearchTerms } from "@/utils/searchText";

// Each term adds a level to the SQL expression, whose depth SQLite limits.
const MAX_SEARCH_TERM_COUNT = 100;

/** Category names are matched at query time, so a rename does not rewrite any item. */
async function findMatches(connection, { searchText, ...query }) {
  const terms = [];
  for (const term of getSearchTerms(searchText).slice(0, MAX_SEARCH_TERM_COUNT)) {
    const categoryIds = await categoryRepository.findCategoryIdsByTerm(connection, term);
    terms.push({ term, categoryIds });
  }
  return itemListRepository.findMatches(connection, { ...query, terms });
}

async function getOwnedPage(connection, { sort }, cursor) {
  const items = await itemListRepository.listOwnedItems(connection, {
    sort,
    lastItem: cursor?.lastItem,
    limit: ITEM_PAGE_SIZE,
  });
  const nextCursor = items.length === ITEM_PAGE_SIZE ? { lastItem: items.at(-1) } : null;
  return { items, summary: null, nextCursor };
}

async function getMatchPage(connection, query, cursor) {
  const { matches, offset } = cursor ?? {
    matches: await findMatches(connection, query),
    offset: 0,
  };
  const nextOffset = offset + ITEM_PAGE_SIZE;
  const pageIds = matches.itemIds.slice(offset, nextOffset);
  return {
    items: await itemListRepository.listItemsByIds(connection, pageIds),
    summary: matches.summary,
    nextCursor: nextOffset < matches.itemIds.length ? { matches, offset: nextOffset } : null,
  };
}

/** A `query` is `{ searchText, filters, sort, today }`. */
export function createItemListService({ database }) {
  /**
   * Returns `{ items, summary, nextCursor }`. A search or filter yields its summary from the same
   * scan; otherwise `summary` is null, so that the first rows do not wait for `getOwnedSummary`.
   */
  function getItemPage(query, cursor = null) {
    const getPage = hasListCriteria(query) ? getMatchPage : getOwnedPage;
    return database.runRead((connection) => getPage(connection, query, cursor));
  }

  function getOwnedSummary(today) {
    return database.runRead((connection) =>
      itemListRepository.summarizeOwnedItems(connection, today),
    );
  }

  async function listMatchingItemIds(query) {
    const matches = await database.runRead((connection) => findMatches(connection, query));
    return matches.itemIds;
  }

  function findItemsByCodes(codes) {
    return database.runRead((connection) => itemListRepository.listItemsByCodes(connection, codes));
  }

  function hasAnyItem() {
    return database.runRead(itemRepository.hasAnyItem);
  }

  return { getItemPage, getOwnedSummary, listMatchingItemIds, findItemsByCodes, hasAnyItem };
}
