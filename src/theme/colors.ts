export const colors = {
  page: '#F4F6F8',
  card: '#FFFFFF',
  border: '#E3E8EE',
  /** The empty part of a bar, and the ground of a segmented control. */
  track: '#E6EAF0',
  /** The edge of a field or an unticked box: 3:1 against the page. */
  outline: '#7F8B9C',
  muted: '#5A687C',
  white: '#FFFFFF',
  navy: '#0E1A28',
  navyRaised: '#1C2A3B',
  navyBorder: '#34465C',
  mutedOnNavy: '#A9B6C7',
  coral: '#D22F23',
  coralOnNavy: '#FF6B5E',
  coralTint: '#FFE9E6',
  coralOnTint: '#B92419',
  done: '#0A7A4B',
  doneOnNavy: '#5AD6A0',
  doneTint: '#E1F5EB',
  deload: '#6D3FD6',
  deloadOnNavy: '#BBA2FA',
  deloadTint: '#EFE9FD',
  caution: '#85530A',
  cautionTint: '#FFF3DC',
  scrim: 'rgba(4, 10, 18, 0.6)',
  clear: 'transparent',
} as const;

/** The same roles on each of the two grounds. */
export const palettes = {
  light: {
    ground: colors.page,
    raised: colors.card,
    border: colors.border,
    outline: colors.outline,
    track: colors.track,
    plain: colors.navy,
    muted: colors.muted,
    accent: colors.coralOnTint,
    done: colors.done,
    deload: colors.deload,
  },
  navy: {
    ground: colors.navy,
    raised: colors.navyRaised,
    border: colors.navyBorder,
    outline: colors.mutedOnNavy,
    track: colors.navyBorder,
    plain: colors.white,
    muted: colors.mutedOnNavy,
    accent: colors.coralOnNavy,
    done: colors.doneOnNavy,
    deload: colors.deloadOnNavy,
  },
} as const;
export type GroundName = keyof typeof palettes;

/** A strong colour with the soft ground that it reads on, for tiles, badges and notices. */
export const tints = {
  accent: { strong: colors.coralOnTint, soft: colors.coralTint },
  done: { strong: colors.done, soft: colors.doneTint },
  deload: { strong: colors.deload, soft: colors.deloadTint },
  caution: { strong: colors.caution, soft: colors.cautionTint },
  neutral: { strong: colors.muted, soft: colors.track },
} as const;
export type Tint = keyof typeof tints;

/** Plates by size, after the colours of competition plates. */
export const plateColors = {
  red: { fill: colors.coral, text: colors.white },
  blue: { fill: '#2563D9', text: colors.white },
  yellow: { fill: '#F5C542', text: colors.navy },
  green: { fill: colors.done, text: colors.white },
  white: { fill: colors.page, text: colors.navy },
  steel: { fill: colors.mutedOnNavy, text: colors.navy },
} as const;
