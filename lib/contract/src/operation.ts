import * as z from 'zod';

/** One route of the API. The server's validation, the OpenAPI document and the client all come from it. */
export interface Operation {
  method: 'get' | 'post' | 'put' | 'delete';
  /** Under `/api`, with parameters in braces. */
  path: string;
  summary: string;
  public?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Describes a JSON body that the handler validates itself. */
  describedBody?: z.ZodType;
  /** The multipart field that carries a file. */
  upload?: string;
  /** The JSON answer. With neither this nor `download`, the answer is 204. */
  response?: z.ZodType;
  /** The media type of an answer that the handler writes itself. */
  download?: string;
}

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export type ErrorBody = z.output<typeof errorSchema>;

export const CURSOR_RULE = 'Use the nextCursor of an earlier page';

export const cursor = z.string().regex(/^[\w:.+-]{1,200}$/, CURSOR_RULE);

export const pageQuery = z.object({ cursor: cursor.optional() });

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
