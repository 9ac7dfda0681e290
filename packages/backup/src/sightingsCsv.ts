import {
  categoryRepository,
  fieldDefRepository,
  fieldOptionRepository,
  type Page,
  type PageCursor,
  type SqlExecutor,
} from "@oftmet/database";
import {
  listSightingExportRows,
  type SightingExportRow,
} from "@oftmet/database/queries/backupSummaries";
import {
  type BilingualName,
  type FieldDef,
  type FieldValue,
  getLocalizedLabel,
  getLocalizedName,
  type Language,
} from "@oftmet/domain";
import Papa from "papaparse";
import type { ProgressTracker } from "./progress";

type Cell = FieldValue | null | undefined;
type CellGetter = (row: SightingExportRow, language: Language) => Cell;

interface CsvColumn {
  heading: string;
  getCell: CellGetter;
}

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Papa Parse's own pattern misses a formula that spans several lines. */
const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r]/;

const FIXED_COLUMNS: (BilingualName & { getCell: CellGetter })[] = [
  { nameEn: "Time", nameZh: "时间", getCell: (row) => row.takenAt.replace("T", " ") },
  { nameEn: "Time zone", nameZh: "时区", getCell: (row) => row.utcOffset && `UTC${row.utcOffset}` },
  {
    nameEn: "Category",
    nameZh: "分类",
    getCell: (row, language) => getLocalizedName(row.category, language),
  },
  { nameEn: "Name", nameZh: "名字", getCell: (row) => row.profileName },
  { nameEn: "Place", nameZh: "地点", getCell: (row) => row.place?.name },
  { nameEn: "District", nameZh: "城区", getCell: (row) => row.place?.district },
  { nameEn: "Latitude", nameZh: "纬度", getCell: (row) => row.place?.lat },
  { nameEn: "Longitude", nameZh: "经度", getCell: (row) => row.place?.lng },
  { nameEn: "Note", nameZh: "笔记", getCell: (row) => row.note },
  { nameEn: "Photo", nameZh: "照片", getCell: (row) => row.fileUri },
  { nameEn: "ID", nameZh: "编号", getCell: (row) => row.id },
];

async function createFieldCellGetter(executor: SqlExecutor, field: FieldDef): Promise<CellGetter> {
  const options = await fieldOptionRepository.listByField(executor, field.id);
  const optionsById = new Map(options.map((option) => [option.id, option]));
  return (row, language) => {
    // A sighting keeps the values of its former category hidden.
    if (row.category.id !== field.categoryId) return null;
    const value = row.values[field.id];
    const option = optionsById.get(String(value));
    return option ? getLocalizedLabel(option, language) : value;
  };
}

async function listColumns(executor: SqlExecutor, language: Language): Promise<CsvColumn[]> {
  const columns = FIXED_COLUMNS.map((column) => ({
    heading: getLocalizedName(column, language),
    getCell: column.getCell,
  }));
  for (const category of await categoryRepository.listInOrder(executor)) {
    for (const field of await fieldDefRepository.listByCategory(executor, category.id)) {
      columns.push({
        heading: `${getLocalizedName(category, language)}: ${getLocalizedName(field, language)}`,
        getCell: await createFieldCellGetter(executor, field),
      });
    }
  }
  return columns;
}

function formatCsvRows(rows: Cell[][]): string {
  return rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n` : "";
}

/** Returns one line per sighting and one column per field, as UTF-8 chunks. */
export async function encodeSightingsCsv(
  executor: SqlExecutor,
  language: Language,
  tracker: ProgressTracker,
): Promise<Uint8Array[]> {
  const encoder = new TextEncoder();
  const columns = await listColumns(executor, language);
  const headings = columns.map((column) => column.heading);
  const chunks = [encoder.encode(BYTE_ORDER_MARK + formatCsvRows([headings]))];

  let cursor: PageCursor | null = null;
  do {
    const page: Page<SightingExportRow> = await listSightingExportRows(executor, cursor);
    const rows = page.items.map((row) => columns.map(({ getCell }) => getCell(row, language)));
    chunks.push(encoder.encode(formatCsvRows(rows)));
    await tracker.addCompletedUnits(rows.length);
    cursor = page.nextCursor;
  } while (cursor);
  return chunks;
}
