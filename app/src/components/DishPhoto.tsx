import { listPhotoUrl } from '@tableside/core/photo-url';
import { colors, photoTint, radius, sizes } from '@tableside/design';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Picture } from '../platform/Picture';
import { serverUrl } from '../platform/server-url';

interface Props {
  dish: { id: string; photoUrl: string | null };
  size?: 'list' | 'detail';
  /** Gives it its width and height. */
  style: StyleProp<ViewStyle>;
}

/** A dish's picture, or a tinted tile when it has none. The name is always beside it, so it is decorative. */
export function DishPhoto({
  dish: { id, photoUrl },
  size = 'list',
  style,
}: Props) {
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);
  return (
    <View
      aria-hidden
      style={[styles.tile, { backgroundColor: photoTint(id) }, style]}
    >
      {photoUrl && photoUrl !== brokenUrl ? (
        <Picture
          uri={
            serverUrl + (size === 'list' ? listPhotoUrl(photoUrl) : photoUrl)
          }
          onError={() => setBrokenUrl(photoUrl)}
        />
      ) : (
        <Utensils size={sizes.icon} color={colors.controlEdge} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    overflow: 'hidden',
  },
});
