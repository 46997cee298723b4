import { customType } from 'drizzle-orm/pg-core';

export const STAMP_SQL_TYPE = 'timestamp (3) with time zone';

/** An instant that TypeScript sees as the ISO text that the API carries. */
export const stamp = customType<{ data: string; driverData: string }>({
  dataType: () => STAMP_SQL_TYPE,
  fromDriver: (value) => new Date(value).toISOString(),
});
