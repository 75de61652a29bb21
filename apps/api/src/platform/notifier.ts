import { pathToFileURL } from 'node:url';
import { OperatorError } from './operator-error';

/** Reaches someone whose app may be closed. The operator supplies it; Roundbook ships none. */
export interface Notifier {
  notify(userId: string, message: string): void | Promise<void>;
}

export async function loadNotifier(file: string): Promise<Notifier> {
  const advice = 'Set NOTIFIER_MODULE to a JavaScript file that exports notify(userId, message)';
  const notifier: Partial<Notifier> = await import(pathToFileURL(file).href).catch((error: Error) => {
    throw new OperatorError(`${advice}: ${error.message}`);
  });
  if (typeof notifier.notify !== 'function') throw new OperatorError(`${advice}.`);
  return notifier as Notifier;
}
