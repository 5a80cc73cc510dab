import type { TeamIndex } from '../../domain/pair';

export const LIGHT_COLORS = {
  background: '#F7F3EA',
  sheetBackground: '#F7F3EA',
  surface: '#FFFFFF',
  surfaceMuted: '#EEE8DA',
  border: '#DED6C4',
  text: '#17211D',
  textMuted: '#56625C',
  primary: '#0F5A43',
  onPrimary: '#FFFFFF',
  teamA: '#1B5A9E',
  teamATint: '#E4EEF9',
  teamB: '#8F4E00',
  teamBTint: '#FBEBD0',
  onTeam: '#FFFFFF',
  danger: '#B3261E',
  dangerTint: '#FBE7E4',
  brandStart: '#12523F',
  brandEnd: '#0A3428',
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0D1412',
  sheetBackground: '#121B18',
  surface: '#18221E',
  surfaceMuted: '#222E29',
  border: '#2F3D37',
  text: '#F2EFE6',
  textMuted: '#A3B0A9',
  primary: '#6FD3AC',
  onPrimary: '#06261C',
  teamA: '#9CCBFF',
  teamATint: '#172B3E',
  teamB: '#F5C56B',
  teamBTint: '#352A13',
  onTeam: '#0D1412',
  danger: '#FF9C92',
  dangerTint: '#3C1B18',
  brandStart: '#114535',
  brandEnd: '#0A2C22',
};

/** The colours of content on the brand gradient, in both themes. */
export const BRAND_COLORS: Colors = {
  ...DARK_COLORS,
  text: '#FBF8F0',
  textMuted: '#BBD3C8',
  primary: '#FBF8F0',
  onPrimary: '#0A3428',
  surfaceMuted: '#28564A',
  border: '#3F6A5D',
};

/** The colours of playing cards, in both themes. */
export const CARD_COLORS = { face: '#FFFDF7', edge: '#CFC4AA', red: '#C0262D', black: '#17211D' };

/** Dims the screen under a menu. */
export const BACKDROP_COLOR = 'rgba(0, 0, 0, 0.35)';

export const SHADOWS = {
  card: '0 1px 3px rgba(0, 0, 0, 0.18)',
  overlay: '0 8px 32px rgba(0, 0, 0, 0.28)',
};

export const TEAM_COLOR_NAMES = ['teamA', 'teamB'] as const;

export function getTeamColors(colors: Colors, teamIndex: TeamIndex): { accent: string; tint: string } {
  return teamIndex === 0
    ? { accent: colors.teamA, tint: colors.teamATint }
    : { accent: colors.teamB, tint: colors.teamBTint };
}
