import { createFailure, createSuccess, type Result } from '../domain/result';
import type { Services } from '../services/Services';

/** Logs a rejection of `operation` and converts it into a failure with `code`. */
export async function catchAsFailure<Value, const Code extends string>(
  services: Services,
  code: Code,
  operation: () => Promise<Value>,
): Promise<Result<Value, { code: Code }>> {
  try {
    return createSuccess(await operation());
  } catch (error) {
    services.logFailure(code, error);
    return createFailure({ code });
  }
}
