/** A fault that whoever runs the command can mend. It is shown as one line, with no stack. */
export class OperatorError extends Error {}

/** The `code` that Node, SQLite and PostgreSQL put on their errors. */
export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

export function errorMessage(error: unknown): string {
  return (error instanceof Error && error.message) || errorCode(error) || String(error);
}
