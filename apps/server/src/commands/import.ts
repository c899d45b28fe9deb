import { OperatorError } from '../operator-error.ts';

export async function run(): Promise<void> {
  throw new OperatorError('This command is not built yet.');
}
