import { useEffect, useState } from 'react';
import { useConnection } from '../../live/hooks';
import { device } from '../../platform/device';
import { notifications } from '../../platform/notifications';
import type { Permission } from '../../platform/notifier';

/** Follows the permission, which can change in the system's settings, and registers the device once it is given. */
export function useNotifications() {
  const { request } = useConnection();
  const [permission, setPermission] = useState<Permission>();

  useEffect(() => {
    const check = () => void notifications.permission().then(setPermission);
    check();
    return device.onWake(check);
  }, []);

  useEffect(() => {
    if (permission !== 'granted') return;
    async function register() {
      const token = await notifications.pushToken();
      if (token) await request('POST /push-tokens', { body: { token } });
    }
    // The socket carries alerts either way, and the next wake tries again.
    const attempt = () => void register().catch(() => {});
    attempt();
    return device.onWake(attempt);
  }, [permission, request]);

  async function ask() {
    await notifications.ask();
    setPermission(await notifications.permission());
  }

  return { permission, ask };
}
