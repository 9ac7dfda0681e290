import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";
import * as z from "zod";

dayjs.extend(utc);

/** Wall-clock time without a zone, such as `2024-04-10T16:25:35`. Sorts as text. */
export const localDateTimeSchema = z.iso.datetime({ local: true, precision: 0 }).length(19);
export type LocalDateTime = string;

/** A calendar date such as `2024-04-10`. */
export type LocalDate = string;

/** A calendar month such as `2024-04`. */
export type LocalMonth = string;

/** A UTC instant such as `2024-04-10T21:25:35.000Z`. */
export const timestampSchema = z.iso.datetime();

/** An offset such as `-05:00`. */
export const utcOffsetSchema = z.string().regex(/^[+-](0\d|1[0-4]):[0-5]\d$/);

/** Returns the wall-clock time of `date` in the device's time zone. */
export function getLocalDateTime(date: Date): LocalDateTime {
  return dayjs(date).format("YYYY-MM-DDTHH:mm:ss");
}

/** Returns the offset of the device's time zone at `date`. */
export function getUtcOffset(date: Date): string {
  return dayjs(date).format("Z");
}

export function getLocalDate(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

/** Returns a Date whose UTC fields equal `value`, which is a `LocalDate` or a `LocalDateTime`. */
export function parseAsUtcDate(value: string): Date {
  return new Date(value.includes("T") ? `${value}Z` : `${value}T00:00:00Z`);
}

/** The inverse of `parseAsUtcDate`. */
export function formatUtcFields(date: Date): LocalDateTime {
  return date.toISOString().slice(0, 19);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), "day");
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs.utc(date).add(dayCount, "day").format("YYYY-MM-DD");
}

export function getLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  return dayjs.utc(month).add(monthCount, "month").format("YYYY-MM");
}

export function listMonthDates(month: LocalMonth): LocalDate[] {
  const dayCount = dayjs.utc(month).daysInMonth();
  return Array.from({ length: dayCount }, (_, index) => addDays(`${month}-01`, index));
}
