import { hasLocation } from '../records/recordFields';
import type { FieldRecord, ProjectRecords } from '../records/types';
import { createDocument, type ExportDocument } from './exportDocument';
import { createGisAttributes } from './gisAttributes';

function formatFeature(record: FieldRecord, projectName: string): string {
  const properties = createGisAttributes(record, projectName);
  // Points are 2D, because the altitude datum differs between iOS and Android.
  const geometry = hasLocation(record)
    ? { type: 'Point', coordinates: [properties.longitude, properties.latitude] }
    : null;
  return JSON.stringify({ type: 'Feature', geometry, properties });
}

export function createGeoJsonDocument(
  { measurements, shots }: ProjectRecords,
  projectName: string,
): ExportDocument {
  return createDocument([...measurements, ...shots], {
    header: `{"type":"FeatureCollection","name":${JSON.stringify(projectName)},"features":[\n`,
    formatRecord: (record) => formatFeature(record, projectName),
    separator: ',\n',
    footer: '\n]}\n',
  });
}
