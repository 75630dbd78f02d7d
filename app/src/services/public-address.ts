import { serverUrl } from '../platform/server-url';
import { useServerInfo } from './reads';

const THIS_DEVICE_ONLY =
  /^https?:\/\/(([\w-]+\.)*localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])(:\d+)?\/?$/i;

/** The address that other phones can open: undefined while loading, and null if there is none. */
export function usePublicAddress(): string | null | undefined {
  const info = useServerInfo().data;
  if (!info) return undefined;
  // An address that this device reached over the network beats one that the server has only guessed.
  const candidates = [
    info.publicUrlIsSet && info.publicUrl,
    serverUrl,
    info.publicUrl,
  ];
  return (
    candidates.find(
      (url): url is string => !!url && !THIS_DEVICE_ONLY.test(url),
    ) ?? null
  );
}
