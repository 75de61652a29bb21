import path from 'node:path';
import express, { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';

// The hosts that Google's own guide to the Maps JavaScript API lists.
const GOOGLE_MAPS = [
  'https://*.googleapis.com',
  'https://*.gstatic.com',
  'https://*.google.com',
  'https://*.ggpht.com',
  'https://*.googleusercontent.com',
];

const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the built web app. Any path that names no file is a link into the app. */
export function webApp(directory: string, { googleMaps = false } = {}): Router {
  const maps = googleMaps ? GOOGLE_MAPS : [];
  return Router()
    .use(
      contentSecurityPolicy({
        useDefaults: false,
        directives: {
          defaultSrc: ["'none'"],
          scriptSrc: ["'self'", ...maps],
          // React Native for Web writes its style sheet at run time.
          styleSrc: ["'self'", "'unsafe-inline'", ...maps],
          imgSrc: ["'self'", 'blob:', 'data:', ...maps],
          fontSrc: ["'self'", ...maps],
          connectSrc: ["'self'", 'blob:', 'data:', ...maps],
          workerSrc: ["'self'", 'blob:'],
          manifestSrc: ["'self'"],
          baseUri: ["'none'"],
          formAction: ["'none'"],
          frameAncestors: ["'none'"],
        },
      }),
    )
    .use(
      express.static(directory, {
        setHeaders: (response, file) =>
          response.set(
            'cache-control',
            HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      }),
    )
    .get('/{*link}', (request, response, next) => {
      if (path.extname(request.path)) next();
      else response.sendFile('index.html', { root: directory, headers: { 'cache-control': 'no-cache' } });
    });
}
