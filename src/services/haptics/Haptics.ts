export interface Haptics {
  signalSuccess(): Promise<void>;
  signalError(): Promise<void>;
}
