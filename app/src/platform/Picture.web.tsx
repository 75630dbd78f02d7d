import type { CSSProperties } from 'react';
import type { PictureProps } from './Picture';

const COVER: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export function Picture({ uri, onError }: PictureProps) {
  return <img src={uri} alt="" onError={onError} style={COVER} />;
}
