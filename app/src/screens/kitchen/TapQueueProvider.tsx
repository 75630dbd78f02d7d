import type { ReactNode } from 'react';

export function TapQueueProvider({ children }: { children: ReactNode }) {
  return children;
}
