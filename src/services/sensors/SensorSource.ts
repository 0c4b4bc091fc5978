import type { SensorReading } from '@/src/domain/capture/sensorReading';

export interface SensorListener {
  onReading(reading: SensorReading): void;
  /** Returns the model's total field intensity, or null when the position is unknown. */
  getExpectedIntensityUt(): number | null;
}

/** Missing or failed sensors emit nothing: iOS gives no other signal of failure. */
export interface SensorSource {
  /** Starts the sensors, and returns a function that stops them. */
  subscribe(listener: SensorListener): () => void;
}
