export interface CaptureSound {
  /** Plays from the start, unless the device is in silent mode. */
  play(): Promise<void>;
}
