export function logFailure(operationName: string, error: unknown): void {
  console.warn(`Operation failed: operationName=${operationName}`, error);
}

/** Returns a rejection handler for an operation whose failure the user need not see. */
export function createFailureLogger(operationName: string): (error: unknown) => void {
  return (error) => logFailure(operationName, error);
}
