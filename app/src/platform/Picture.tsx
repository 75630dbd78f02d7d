import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  onError: () => void;
}

/** A decorative picture that covers its parent. */
export function Picture({ uri, onError }: PictureProps) {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      contentFit="cover"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
