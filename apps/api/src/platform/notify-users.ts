import type { Language } from '@roundbook/domain';
import type { CompanyContext } from './context';

export interface Notification {
  userId: string;
  /** Given the language that the user's app last spoke. */
  message(language: Language): string;
}

/** Sends after the commit, without holding up the reply. False when there is no Notifier to send with. */
export async function notifyUsers(context: CompanyContext, notifications: Notification[]): Promise<boolean> {
  const { notifier } = context.services;
  if (!notifier) return false;
  const syncs: { userId: string; language: Language }[] = await context.db
    .table('user_syncs')
    .whereRaw('user_id = any(?)', [notifications.map(({ userId }) => userId)]);
  const languages = new Map(syncs.map(({ userId, language }) => [userId, language]));

  const send = async ({ userId, message }: Notification): Promise<void> => {
    try {
      await notifier.notify(userId, message(languages.get(userId) ?? context.language));
    } catch (err) {
      context.log.error({ err, userId }, 'the Notifier failed');
    }
  };
  context.afterCommit(() => notifications.forEach(send));
  return true;
}
