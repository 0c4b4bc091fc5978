import escape from 'lodash/escape';
import uniqBy from 'lodash/uniqBy';

import KML_ICONS from '../../../assets/kml-icons.json';
import { formatRecordTitle } from '../format/formatRecord';
import { isHorizontal, isVertical } from '../orientation/planeGeometry';
import { hasLine, hasLocation, hasPlane, isMeasurement } from '../records/recordFields';
import type { FieldRecord, ProjectRecords } from '../records/types';
import type { ColumnType } from './columns';
import { createDocument, type ExportDocument } from './exportDocument';
import { createGisAttributes, GIS_MEASUREMENT_COLUMNS, GIS_SHOT_COLUMNS } from './gisAttributes';

const FIELD_TYPES: Record<ColumnType, string> = {
  text: 'string',
  keyword: 'string',
  boolean: 'string',
  integer: 'int',
  decimal: 'double',
  accuracy: 'double',
  coordinate: 'double',
};

/** XML 1.0 cannot contain these characters, even as references. */
const INVALID_XML_PATTERN = /[^\t\n\r\u0020-\ufffd]/g;

function escapeXml(text: string): string {
  // A parser converts a literal carriage return to a line feed.
  return escape(text).replace(INVALID_XML_PATTERN, '\ufffd').replaceAll('\r', '&#13;');
}

function getIconName(record: FieldRecord): keyof typeof KML_ICONS {
  if (!isMeasurement(record)) return 'point';
  if (hasPlane(record)) {
    if (isHorizontal(record.dip)) return 'horizontalPlane';
    return isVertical(record.dip) ? 'verticalPlane' : 'plane';
  }
  return hasLine(record) && !isVertical(record.plunge) ? 'line' : 'point';
}

function formatPlacemark(record: FieldRecord, projectName: string): string {
  const attributes = createGisAttributes(record, projectName);
  const data = Object.entries(attributes)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => {
      const text = typeof value === 'string' ? escapeXml(value) : value;
      return `<SimpleData name="${name}">${text}</SimpleData>`;
    });

  return [
    `<Placemark><name>${escapeXml(formatRecordTitle(record))}</name>`,
    `<styleUrl>#${getIconName(record)}</styleUrl>`,
    `<Style><IconStyle><heading>${attributes.symbol_rotation ?? 0}</heading></IconStyle></Style>`,
    `<ExtendedData><SchemaData schemaUrl="#record">${data.join('')}</SchemaData></ExtendedData>`,
    hasLocation(record)
      ? `<Point><coordinates>${attributes.longitude},${attributes.latitude}</coordinates></Point>`
      : '',
    '</Placemark>\n',
  ].join('');
}

function formatHeader(projectName: string): string {
  const styles = Object.entries(KML_ICONS).map(
    ([name, pngBase64]) =>
      `<Style id="${name}"><IconStyle><Icon><href>data:image/png;base64,${pngBase64}</href></Icon></IconStyle></Style>`,
  );
  const fields = uniqBy([...GIS_MEASUREMENT_COLUMNS, ...GIS_SHOT_COLUMNS], 'name').map(
    ({ name, type }) => `<SimpleField name="${name}" type="${FIELD_TYPES[type]}"/>`,
  );

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    `<name>${escapeXml(projectName)}</name>`,
    ...styles,
    `<Schema name="record" id="record">${fields.join('')}</Schema>\n`,
  ].join('\n');
}

export function createKmlDocument(
  { measurements, shots }: ProjectRecords,
  projectName: string,
): ExportDocument {
  return createDocument([...measurements, ...shots], {
    header: formatHeader(projectName),
    formatRecord: (record) => formatPlacemark(record, projectName),
    footer: '</Document></kml>\n',
  });
}
