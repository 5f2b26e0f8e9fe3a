/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- drizzle infers each table's row type from these builders */
import { bigint, numeric, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });
export const centsColumn = () => bigint({ mode: 'number' });
export const kilogramsColumn = () => numeric({ precision: 6, scale: 3, mode: 'number' });

/** Insertion order, for lists whose rows can share a timestamp. */
export const sequenceColumn = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
