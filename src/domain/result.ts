/** Return type of an operation with expected failures. Invariant violations throw instead. */
export type Result<Value, Failure extends { kind: string }> =
  { ok: true; value: Value } | { ok: false; error: Failure };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<const Failure extends { kind: string }>(
  error: Failure,
): Result<never, Failure> {
  return { ok: false, error };
}

/** Returns `result.value`. For call sites where a failure is a programming error. */
export function unwrapResult<Value>(result: Result<Value, { kind: string }>): Value {
  if (!result.ok) {
    throw new Error(`Expected a successful result, got ${JSON.stringify(result.error)}`);
  }
  return result.value;
}

export function getResultError<Failure extends { kind: string }>(
  result: Result<unknown, Failure>,
): Failure | null {
  return result.ok ? null : result.error;
}

/** The values of all `results`, or the first failure among them. */
export function collectResults<Value, Failure extends { kind: string }>(
  results: readonly Result<Value, Failure>[],
): Result<Value[], Failure> {
  return results.find((result) => !result.ok) ?? createSuccess(results.map(unwrapResult));
}
