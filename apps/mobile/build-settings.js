const { withDangerousMod, withGradleProperties } = require('expo/config-plugins');

// The offline queue shares this store with the jobs and drafts, and Android's default is 6 MB.
const STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' };

function requireServerAddress(project) {
  if (!process.env.EXPO_PUBLIC_API_URL) {
    throw new Error(
      'Set EXPO_PUBLIC_API_URL to your server’s address, such as https://roundbook.example.com.',
    );
  }
  return project;
}

function enlargeStorage(project) {
  const others = project.modResults.filter(({ key }) => key !== STORAGE_SIZE.key);
  return { ...project, modResults: [...others, STORAGE_SIZE] };
}

/** Runs when `expo prebuild` writes the iOS and Android projects. */
exports.withBuildSettings = (config) =>
  ['ios', 'android'].reduce(
    (modified, platform) => withDangerousMod(modified, [platform, requireServerAddress]),
    withGradleProperties(config, enlargeStorage),
  );
