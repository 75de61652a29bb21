import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Makes class names take effect as they do on a phone. Jest otherwise passes them through unread. */
export function applyAppStyles(): void {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    cwd: path.join(__dirname, '../../apps/mobile'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  setupAllComponents();
  beforeEach(() => registerCSS(css, { inlineRem: 16 }));
}
