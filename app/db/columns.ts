import { customType } from 'drizzle-orm/sqlite-core';

/** An instant, stored as ISO 8601 text in UTC, which sorts chronologically. */
export const instant = customType<{ data: Date; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => value.toISOString(),
  fromDriver: (value) => new Date(value),
});

/** A list of numbers, stored as comma-separated text. A malformed entry reads as NaN. */
export const numberList = customType<{ data: number[]; driverData: string }>({
  dataType: () => 'text',
  toDriver: (values) => values.join(','),
  fromDriver: (value) => (value === '' ? [] : value.split(',').map(Number)),
});
