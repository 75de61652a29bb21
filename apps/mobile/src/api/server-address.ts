/** Set when the app is built. Without it, the browser calls the server that sent the page. */
export const SERVER_ADDRESS: string = (
  process.env.EXPO_PUBLIC_API_URL ||
  globalThis.location?.origin ||
  ''
).replace(/\/$/, '');
