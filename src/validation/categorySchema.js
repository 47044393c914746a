import { z } from "zod";
import { UNCATEGORIZED_LABEL } from "@/constants/item";
import { MAX_CATEGORY_NAME_LENGTH } from "@/constants/limits";
import { getCaseKey } from "@/utils/text";
import { idSchema, makeOptional, textSchema, timestampSchema } from "./commonSchemas";

export const categorySchema = z.object({
  id: idSchema,
  name: textSchema
    .min(1, "Enter a name")
    .max(MAX_CATEGORY_NAME_LENGTH, `Use at most ${MAX_CATEGORY_NAME_LENGTH} characters`),
  icon: makeOptional(textSchema),
  createdAt: timestampSchema,
});

export function isReservedCategoryName(name) {
  return getCaseKey(name) === getCaseKey(UNCATEGORIZED_LABEL);
}

export const categoryEntrySchema = z.object({
  name: z
    .string()
    .trim()
    .pipe(categorySchema.shape.name)
    .refine((name) => !isReservedCategoryName(name), "This name is for items without a category"),
  icon: categorySchema.shape.icon,
});
