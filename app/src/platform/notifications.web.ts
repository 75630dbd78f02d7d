import type { Notifier } from './notifier';

const PERMISSIONS = {
  granted: 'granted',
  default: 'askable',
  denied: 'denied',
} as const;

export const notifications: Notifier = {
  permission: () =>
    Promise.resolve(
      window.isSecureContext && 'Notification' in window
        ? PERMISSIONS[Notification.permission]
        : 'unavailable',
    ),
  async ask() {
    await Notification.requestPermission();
  },
  // Phones' browsers show notifications only through a service worker.
  async show(title, body) {
    const worker = await navigator.serviceWorker.ready;
    await worker.showNotification(title, { body, icon: '/icon.svg' });
  },
  pushToken: () => Promise.resolve(null),
};
