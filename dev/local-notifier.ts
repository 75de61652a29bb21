import type { Notifier } from '@roundbook/api/src/platform/notifier';
import { Router } from 'express';

/** Keeps each message until the dev app collects it and shows it as a toast. */
export function createLocalNotifier(): { notifier: Notifier; inbox: Router } {
  const unread = new Map<string, string[]>();
  return {
    notifier: {
      notify: (userId, message) => void unread.set(userId, [...(unread.get(userId) ?? []), message]),
    },
    inbox: Router().get('/dev/notifications', (request, response) => {
      const userId = String(request.query.userId);
      response.json(unread.get(userId) ?? []);
      unread.delete(userId);
    }),
  };
}
