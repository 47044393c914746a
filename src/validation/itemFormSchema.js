import { z } from "zod";
import { parsePriceMinor } from "@/utils/money";
import { itemEntryFields, warrantyOrderCheck } from "./itemSchema";

/** Turns the form's values into the argument of `itemService.saveItem`. */
export function createItemFormSchema(decimalSeparator) {
  const priceSchema = z.string().transform((text, context) => {
    const { priceMinor, error } = parsePriceMinor(text, decimalSeparator);
    if (error) context.addIssue({ code: "custom", message: error });
    return priceMinor;
  });

  return z
    .object({
      ...itemEntryFields,
      price: priceSchema,
      quantity: z.preprocess((text) => text.trim() && Number(text), itemEntryFields.quantity),
      attachments: z.array(z.unknown()),
    })
    .check(warrantyOrderCheck)
    .transform(({ price, ...fields }) => ({ ...fields, priceMinor: price }));
}
