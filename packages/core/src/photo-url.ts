/** A dish's photo at the small size that lists show. */
export const listPhotoUrl = (photoUrl: string): string =>
  `${photoUrl}?size=list`;
