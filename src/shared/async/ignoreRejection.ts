/** Awaits a best-effort operation whose failure must not affect the caller. */
export async function ignoreRejection(operation: Promise<unknown>): Promise<void> {
  await operation.catch(() => undefined);
}
