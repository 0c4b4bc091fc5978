import type { AltitudeDatum } from '../coordinates/types';
import type { NorthRef } from '../north/northReference';
import type { SightAngles } from '../orientation/types';

export interface Project {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  isActive: boolean;
}

export interface ProjectSummary extends Project {
  measurementCount: number;
  shotCount: number;
}

/** lat and lon are null together. */
export interface RecordLocation {
  lat: number | null;
  lon: number | null;
  altitude: number | null;
  altitudeDatum: AltitudeDatum | null;
  accuracyM: number | null;
}

export interface CommonRecordFields extends RecordLocation {
  northRef: NorthRef;
  /** 0 for a magnetic record. Null for a typed true-north reading, whose declination is unknown. */
  declinationApplied: number | null;
  /** Null for a typed reading. */
  rmsDeviationDeg: number | null;
  isLowAccuracy: boolean;
  capturedAt: string;
  editedAt: string | null;
  notes: string;
}

export type MeasurementKind = 'plane' | 'line' | 'both';

export interface MeasurementAngles {
  kind: MeasurementKind;
  strike: number | null;
  dip: number | null;
  dipDirection: number | null;
  trend: number | null;
  plunge: number | null;
}

export interface MeasurementDraft extends CommonRecordFields, MeasurementAngles {
  label: string;
  /** The dial azimuth before declination. Null for a typed reading. */
  azimuthRaw: number | null;
  captureMethod: 'sensor' | 'manual';
}

export interface TraverseShotDraft extends CommonRecordFields, SightAngles {
  station: string;
  target: string;
}

/** A record before the repository has assigned its id and project. */
export type RecordDraft = MeasurementDraft | TraverseShotDraft;

interface RecordKeys {
  id: string;
  projectId: string;
}

export type Measurement = MeasurementDraft & RecordKeys;
export type TraverseShot = TraverseShotDraft & RecordKeys;
export type FieldRecord = Measurement | TraverseShot;

/** Each list is in capture order. */
export interface ProjectRecords {
  measurements: Measurement[];
  shots: TraverseShot[];
}

export type RecordType = keyof ProjectRecords;
