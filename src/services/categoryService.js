import { v4 as createUuid } from "uuid";
import { DuplicateCategoryError } from "@/errors/appErrors";
import * as categoryRepository from "@/repositories/categoryRepository";
import * as itemRepository from "@/repositories/itemRepository";
import { categoryEntrySchema } from "@/validation/categorySchema";
import { updateItemFields } from "./updateItemFields";

export function createCategoryService({ database, clock }) {
  function listCategories() {
    return database.runRead(categoryRepository.listCategories);
  }

  /** Returns a Map from category id (null for Uncategorized) to `{ ownedCount, recordCount }`. */
  async function countItemsByCategory() {
    const rows = await database.runRead(categoryRepository.countItemsByCategory);
    return new Map(rows.map(({ categoryId, ...counts }) => [categoryId, counts]));
  }

  /** Updates the category with `id`, or creates one when `id` is omitted. */
  async function saveCategory({ id = createUuid(), ...fields }) {
    const entry = categoryEntrySchema.parse(fields);
    return database.runTransaction(async (connection) => {
      const conflictingCategory = await categoryRepository.findCategoryByName(
        connection,
        entry.name,
      );
      if (conflictingCategory && conflictingCategory.id !== id) {
        throw new DuplicateCategoryError(`Category name is in use by id ${conflictingCategory.id}`);
      }
      const storedCategory = await categoryRepository.getCategoryById(connection, id);
      const createdAt = storedCategory?.createdAt ?? clock.getNow().toISOString();
      const category = { id, ...entry, createdAt };
      await categoryRepository.upsertCategories(connection, [category]);
      return category;
    });
  }

  async function findOrCreateCategory(fields) {
    const category = await database.runRead((connection) =>
      categoryRepository.findCategoryByName(connection, fields.name),
    );
    return category ?? saveCategory(fields);
  }

  /** Moves the category's items to Uncategorized. */
  function deleteCategoryById(categoryId) {
    return database.runTransaction(async (connection) => {
      await updateItemFields(connection, {
        itemIds: await itemRepository.listItemIdsByCategory(connection, categoryId),
        changes: { categoryId: null },
        now: clock.getNow(),
      });
      await categoryRepository.deleteCategoryById(connection, categoryId);
    });
  }

  return {
    listCategories,
    countItemsByCategory,
    saveCategory,
    findOrCreateCategory,
    deleteCategoryById,
  };
}
