/** Returns a rejection handler for an operation whose failure the user need not see. */
export function logFailure(operationName: string): (error: unknown) => void {
  return (error) => {
    console.warn(`Operation failed: operationName=${operationName}`, error);
  };
}
