import { z } from "zod";
import { JPEG_MIME_TYPE, PDF_MIME_TYPE } from "@/constants/files";
import { ATTACHMENT_KIND_LABELS } from "@/constants/item";
import { idSchema, makeOptional, textSchema, timestampSchema } from "./commonSchemas";

/** Omits `filePath`, which the app always generates. A PDF has a width and height of 0. */
export const attachmentSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  kind: z.enum(Object.keys(ATTACHMENT_KIND_LABELS)),
  width: z.int().min(0),
  height: z.int().min(0),
  mimeType: makeOptional(z.enum([JPEG_MIME_TYPE, PDF_MIME_TYPE]), JPEG_MIME_TYPE),
  fileName: makeOptional(textSchema),
  createdAt: timestampSchema,
  sortOrder: z.int(),
});
