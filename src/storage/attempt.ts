import { createFailure, createSuccess, type Result } from '../domain/result';

/** Converts a rejection of `operation` into a failure with `code`. */
export async function attempt<Value, const Code extends string>(
  code: Code,
  operation: () => Promise<Value>,
): Promise<Result<Value, { code: Code }>> {
  try {
    return createSuccess(await operation());
  } catch {
    return createFailure({ code });
  }
}
