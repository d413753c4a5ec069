/** The colours of the drawings. Unlike a palette, they do not change in Night mode. */
export const artColors = {
  moonLit: '#FDF0C8',
  moonShadow: 'rgba(255, 255, 255, 0.16)',
  silhouette: '#1C1233',
  petal: '#FBE3DC',
  stamen: '#DE4968',
  bud: '#F4A6A8',
  badgeSky: '#45357C',
} as const;
