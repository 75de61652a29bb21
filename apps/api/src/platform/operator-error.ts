/** A fault in how Roundbook was set up or called. Its message says what to do, so no stack is shown. */
export class OperatorError extends Error {}

export function runAsProgram(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  });
}
