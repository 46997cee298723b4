/**
 * A backup is lines of JSON: a header, each table's name and columns followed by its rows, and an
 * end mark. A row is an array of values in PostgreSQL's text form, so that no type loses anything.
 */
export const FORMAT = 'habit-dashboard-backup';
export const FORMAT_VERSION = 1;

export interface Header {
  format: typeof FORMAT;
  version: number;
  /** How many of the migrations the tables had been through. */
  migrations: number;
}

export interface TableStart {
  table: string;
  columns: string[];
}

export interface End {
  rows: number;
  /** The last value of each identity or serial column's counter. */
  sequences: Record<string, string>;
}

/** Rows by table. */
export type RowCounts = Record<string, number>;

export const totalOf = (counts: RowCounts): number =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);
