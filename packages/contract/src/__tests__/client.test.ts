import { createApi, UnexpectedReplyError } from '../client';
import { endpoints } from '../endpoints';
import { errorCatalogue } from '../errors';

const answering = (status, body) => createApi(async () => ({ status, body, header: () => null }));

it.each([
  [200, '<html>Accept the terms</html>'],
  [200, '{"ok":true}'],
  [403, 'Blocked by proxy'],
])('does not take a stranger’s %i %s for the server’s answer', async (status, body) => {
  await expect(answering(status, body).getMe()).rejects.toBeInstanceOf(UnexpectedReplyError);
  await expect(answering(status, body).signOut()).rejects.toBeInstanceOf(UnexpectedReplyError);
});

it('declares no method and path twice', () => {
  const routes = Object.values(endpoints).map(
    ({ method, path }) => `${method} ${path.replace(/:\w+/g, ':')}`,
  );
  expect(routes).toEqual([...new Set(routes)]);
});

it('words every error with the same values in both languages', () => {
  const valuesIn = (message) => [...new Set(message.match(/{{\w+/g))].sort();
  for (const { en, fr } of Object.values(errorCatalogue)) expect(valuesIn(fr)).toEqual(valuesIn(en));
});
