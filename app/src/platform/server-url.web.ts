/** The server serves the web build itself; only the development bundler has an address of its own. */
export const serverUrl: string =
  (__DEV__ && import.meta.env.VITE_SERVER_URL) || window.location.origin;
