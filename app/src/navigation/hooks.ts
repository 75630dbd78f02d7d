import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { GuestParams, RootParams, StaffParams } from './routes';

/** Reaches the root's screens, and those of the guest or staff stack that the caller is in. */
export const useAppNavigation = () =>
  useNavigation<
    NativeStackNavigationProp<RootParams & GuestParams & StaffParams>
  >();
