import chunk from 'lodash/chunk';

const RECORDS_PER_CHUNK = 1000;

/** The text of a file as lazy parts, so that the interface can draw progress between them. */
export type ExportDocument = (() => string)[];

interface DocumentLayout<Item> {
  header: string;
  formatRecord(record: Item): string;
  separator?: string;
  footer?: string;
}

export function createDocument<Item>(
  records: readonly Item[],
  { header, formatRecord, separator = '', footer = '' }: DocumentLayout<Item>,
): ExportDocument {
  const bodyParts = chunk(records, RECORDS_PER_CHUNK).map(
    (batch, index) => () =>
      (index === 0 ? '' : separator) + batch.map(formatRecord).join(separator),
  );
  return [() => header, ...bodyParts, () => footer];
}

export function formatDocument(exportDocument: ExportDocument): string {
  return exportDocument.map((formatPart) => formatPart()).join('');
}
