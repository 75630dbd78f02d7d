import type { ColumnDefinitionBuilder } from 'kysely';
import { v7 } from 'uuid';

// Both databases get the same plain columns: 0/1 flags, JSON as text, and times as epoch milliseconds.

declare const shape: unique symbol;
export type Json<T> = string & { [shape]: T };

export const toJson = <T>(value: T): Json<T> =>
  JSON.stringify(value) as Json<T>;
export const fromJson = <T>(json: Json<T>): T => JSON.parse(json) as T;

export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

export const toIso = (epochMs: number): string =>
  new Date(epochMs).toISOString();

/** Ordered by time, so that inserts append to an index and ids sort by age. */
export const newId = (): string => v7();

export const required = (
  column: ColumnDefinitionBuilder,
): ColumnDefinitionBuilder => column.notNull();
export const primary = (
  column: ColumnDefinitionBuilder,
): ColumnDefinitionBuilder => column.notNull().primaryKey();
export const belongsTo =
  (table: string) =>
  (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
    column.notNull().references(`${table}.id`);
