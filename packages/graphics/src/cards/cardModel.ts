/** In pixels, like every coordinate of a template. */
export const CARD_SIZE = { width: 1080, height: 1440 };

/** The side of the QR code, without its quiet zone. */
export const QR_CODE_SIZE = 168;

export const QR_CODE_COLORS = { foreground: "#14110f", background: "#ffffff" };

/** All that a template can show, already translated. It has no place name, coordinates, time or note. */
export interface CardModel {
  title: string;
  /** A short sentence that contains the title. */
  greeting: string;
  categoryName: string;
  /** Null when it is unknown or hidden. */
  district: string | null;
  /** For example `2027-01-09`, `9 January 2027`, `9 Jan` and `2027`. */
  date: { numeric: string; long: string; dayMonth: string; year: string };
  /** The position of this sighting among its subject's sightings, from 1. */
  meetNumber: number;
  meetCount: number;
  meetCountText: string;
  /** A profile's level or a box's completion. `ratio` is from 0 to 1. */
  progress: { text: string; ratio: number } | null;
  /** The boolean fields whose value is true. */
  checkedFieldNames: string[];
  labels: Record<
    | "appName"
    | "tagline"
    | "receiptHeading"
    | "category"
    | "date"
    | "district"
    | "checked"
    | "total"
    | "thanks"
    | "farewell",
    string
  >;
}

/** Joins the parts that are not null with a middle dot. */
export function joinDetails(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(" · ");
}
