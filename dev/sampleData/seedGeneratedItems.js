import { SUGGESTED_CATEGORIES } from "@/constants/categories";
import * as itemRepository from "@/repositories/itemRepository";
import { generateItems } from "./generateItems";

/** Fills an empty database with the suggested categories and `itemCount` generated items. */
export async function seedGeneratedItems({ database, categoryService, clock }, itemCount, seed) {
  const categoryIds = [];
  for (const category of SUGGESTED_CATEGORIES) {
    categoryIds.push((await categoryService.saveCategory(category)).id);
  }
  const items = generateItems({ itemCount, categoryIds, now: clock.getNow(), seed });
  await database.runTransaction((connection) => itemRepository.upsertItems(connection, items));
  return items;
}
