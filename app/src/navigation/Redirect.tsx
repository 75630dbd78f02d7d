import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppNavigation } from './hooks';

/** Starts again at one of the root's screens, leaving nothing to go back to. */
export function Redirect({
  to,
}: {
  to: 'Join' | 'Guest' | 'SignIn' | 'Staff';
}) {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(
      () => navigation.reset({ routes: [{ name: to }] }),
      [navigation, to],
    ),
  );
  return null;
}
