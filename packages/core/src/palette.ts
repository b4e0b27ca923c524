/** Colour tokens shared by the app, the watcher page and the mails. */
export const palette = {
  background: '#0E1210',
  card: '#171C19',
  raised: '#212823',
  border: '#333C36',
  textPrimary: '#F7F5EE',
  textSecondary: '#A9B1A9',
  textMuted: '#8B948C',
  /** Text on `accent` and `caution` fills uses `background`. */
  accent: '#A9C7A0',
  caution: '#E9B45C',
  destructive: '#EE8F78',
  /** Reserved for the alarm and SOS. */
  alarm: '#C4271B',
  route: '#1F56D9',
  track: '#E2542B',
  lineCasing: '#FFFFFF',
  mapLand: '#F4F0E2',
  mapGrid: '#DDD7C3',
  mapBridleway: '#93398A',
  mapTrack: '#96774A',
  mapPavedTrack: '#B9AE98',
  mapUnconfirmedWay: '#B09567',
  mapForbiddenWay: '#A3A59D',
  mapMainRoad: '#F6D2A8',
  mapText: '#3C443D',
} as const;
