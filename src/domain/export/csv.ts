import type { FieldRecord, Measurement } from '../records/types';
import {
  type Column,
  createRowContext,
  FRACTION_DIGIT_COUNTS,
  MEASUREMENT_COLUMNS,
  type RowContext,
} from './columns';
import { createDocument, type ExportDocument, formatDocument } from './exportDocument';

/** Excel reads a file as UTF-8 only when it starts with a byte-order mark. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const QUOTING_PATTERN = /[",;\t\r\n]/;

function formatText(text: string): string {
  // A leading apostrophe stops spreadsheets from evaluating the text as a formula.
  const inertText = FORMULA_PATTERN.test(text) ? `'${text}` : text;
  return QUOTING_PATTERN.test(text) ? `"${inertText.replaceAll('"', '""')}"` : inertText;
}

function createCellFormatter<Item>({ type, getValue }: Column<Item>) {
  const fractionDigitCount = FRACTION_DIGIT_COUNTS[type];

  return function formatCell(record: Item, context: RowContext): string {
    const value = getValue(record, context);
    if (typeof value === 'number') {
      const text = value.toFixed(fractionDigitCount);
      const isNegativeZero = value < 0 && Number(text) === 0;
      return isNegativeZero ? text.slice(1) : text;
    }
    if (typeof value === 'boolean') return value ? 'true' : 'false';
    if (!value) return '';
    return type === 'text' ? formatText(value) : value;
  };
}

export function createCsvDocument<Item extends FieldRecord>(
  columns: readonly Column<Item>[],
  records: readonly Item[],
  projectName: string,
): ExportDocument {
  const cellFormatters = columns.map(createCellFormatter);

  return createDocument(records, {
    header: BYTE_ORDER_MARK + columns.map((column) => column.name).join() + LINE_END,
    formatRecord(record) {
      const context = createRowContext(record, projectName);
      return cellFormatters.map((formatCell) => formatCell(record, context)).join() + LINE_END;
    },
  });
}

export function formatMeasurementsCsv(
  measurements: readonly Measurement[],
  projectName: string,
): string {
  return formatDocument(createCsvDocument(MEASUREMENT_COLUMNS, measurements, projectName));
}
