/** Returns a rejection handler for an operation whose failure must not interrupt the user. */
export function createFailureLogger(message: string): (error: unknown) => void {
  return (error) => console.warn(message, error);
}
