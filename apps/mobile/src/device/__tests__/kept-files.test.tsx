import { File, Paths } from 'expo-file-system';
import { keptFiles } from '../kept-files';

test('a photo copied out of the cache outlives it, until it is removed', async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.create();
  picked.write(Uint8Array.of(1, 2, 3));

  await keptFiles.copyIn('kept.jpg', picked.uri);
  picked.delete();
  expect([...(await keptFiles.read('kept.jpg'))]).toEqual([1, 2, 3]);
  expect(await keptFiles.uriOf('kept.jpg')).toBe(new File(Paths.document, 'kept.jpg').uri);

  await keptFiles.remove('kept.jpg');
  await keptFiles.remove('kept.jpg');
  expect([await keptFiles.read('kept.jpg'), await keptFiles.uriOf('kept.jpg')]).toEqual([null, null]);
});
