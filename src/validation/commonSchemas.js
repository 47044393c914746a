import { z } from "zod";

/** expo-sqlite binds text as a C string, so a NUL character would cut the stored value. */
export const textSchema = z.string().overwrite((text) => text.replaceAll("\0", ""));

export const idSchema = textSchema.min(1);

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, "Choose a currency");

export const calendarDateSchema = z.iso
  .date("Enter a valid date")
  .refine((calendarDate) => calendarDate >= "1000", "Enter a year after 999");

/**
 * Normalized to UTC with milliseconds, so that timestamps compare as text. Other programs also
 * write a space for the "T", and an offset without a colon.
 */
export const timestampSchema = z
  .string()
  .overwrite((text) => text.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
  .pipe(z.iso.datetime({ offset: true, local: true }))
  .transform((timestamp) => new Date(timestamp).toISOString());

/** Maps undefined, null and "" to `defaultValue`, and validates other input against `schema`. */
export function makeOptional(schema, defaultValue = null) {
  return z.preprocess(
    (value) => (value === undefined || value === null || value === "" ? defaultValue : value),
    schema.nullable(),
  );
}
