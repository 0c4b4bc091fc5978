export interface Display {
  hideSplashScreen(): void;
  /** Keeps the screen on, and returns a function that releases the lock. */
  acquireWakeLock(): () => void;
}
