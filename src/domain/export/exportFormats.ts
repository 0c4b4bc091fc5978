import type { ProjectRecords } from '../records/types';
import { MEASUREMENT_COLUMNS, SHOT_COLUMNS } from './columns';
import type { FileType } from './createFileName';
import { createCsvDocument } from './csv';
import type { ExportDocument } from './exportDocument';
import { createGeoJsonDocument } from './geoJson';
import { createKmlDocument } from './kml';

export interface ExportFormat extends FileType {
  mimeType: string;
  createDocument(records: ProjectRecords, projectName: string): ExportDocument;
}

export const EXPORT_FORMATS = {
  measurementsCsv: {
    subject: 'measurements',
    extension: 'csv',
    mimeType: 'text/csv',
    createDocument: ({ measurements }, projectName) =>
      createCsvDocument(MEASUREMENT_COLUMNS, measurements, projectName),
  },
  traverseCsv: {
    subject: 'traverse',
    extension: 'csv',
    mimeType: 'text/csv',
    createDocument: ({ shots }, projectName) => createCsvDocument(SHOT_COLUMNS, shots, projectName),
  },
  geoJson: {
    subject: 'records',
    extension: 'geojson',
    mimeType: 'application/geo+json',
    createDocument: createGeoJsonDocument,
  },
  kml: {
    subject: 'records',
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    createDocument: createKmlDocument,
  },
} satisfies Record<string, ExportFormat>;
