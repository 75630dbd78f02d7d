export type Permission = 'granted' | 'askable' | 'denied' | 'unavailable';

export interface Notifier {
  permission: () => Promise<Permission>;
  /** Asks, or leads to the setting once the system no longer will. */
  ask: () => Promise<void>;
  show: (title: string, body: string) => Promise<void>;
  /** This device's address for a push gateway, if it has one. */
  pushToken: () => Promise<string | null>;
}
