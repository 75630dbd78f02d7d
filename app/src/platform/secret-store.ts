import { getItem, setItem } from 'expo-secure-store';

export const secretStore = { getItem, setItem };
