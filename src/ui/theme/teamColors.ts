import type { TeamColor } from '../../domain/teams/team';
import type { ColorScheme } from '../../services/device';

export interface TeamPalette {
  fill: string;
  onFill: string;
  text: string;
  tint: string;
}

interface TeamColorTokens extends Record<ColorScheme, TeamPalette> {
  label: string;
  header: string;
}

export const TEAM_COLOR_TOKENS: Record<TeamColor, TeamColorTokens> = {
  blue: {
    label: 'Blue',
    header: '#12379B',
    light: { fill: '#1D56E8', onFill: '#FFFFFF', text: '#1747C4', tint: '#DDE7FF' },
    dark: { fill: '#6096FF', onFill: '#06122E', text: '#8FB5FF', tint: '#14244A' },
  },
  orange: {
    label: 'Orange',
    header: '#9A3A06',
    light: { fill: '#C94A06', onFill: '#FFFFFF', text: '#A33A02', tint: '#FFE5D2' },
    dark: { fill: '#FF9447', onFill: '#2A1000', text: '#FFAC70', tint: '#3A200E' },
  },
  red: {
    label: 'Red',
    header: '#931425',
    light: { fill: '#D21F35', onFill: '#FFFFFF', text: '#B0162A', tint: '#FFE0E3' },
    dark: { fill: '#FF6B7A', onFill: '#2E050B', text: '#FF97A2', tint: '#3F161E' },
  },
  green: {
    label: 'Green',
    header: '#0B5A31',
    light: { fill: '#0F8043', onFill: '#FFFFFF', text: '#0A6835', tint: '#D6F3E1' },
    dark: { fill: '#3ED384', onFill: '#03200F', text: '#69E0A0', tint: '#0F3020' },
  },
  yellow: {
    label: 'Yellow',
    header: '#705400',
    light: { fill: '#F2BE0C', onFill: '#241B00', text: '#705400', tint: '#FDF1C2' },
    dark: { fill: '#FFD63D', onFill: '#241B00', text: '#FFE070', tint: '#342B0A' },
  },
  purple: {
    label: 'Purple',
    header: '#51209E',
    light: { fill: '#7735E0', onFill: '#FFFFFF', text: '#6427C4', tint: '#ECE0FF' },
    dark: { fill: '#B18AFF', onFill: '#1A0838', text: '#C6A9FF', tint: '#2B1C4D' },
  },
  sky: {
    label: 'Sky',
    header: '#075873',
    light: { fill: '#087BA3', onFill: '#FFFFFF', text: '#066283', tint: '#D5F0FA' },
    dark: { fill: '#4FCDF5', onFill: '#021E29', text: '#7EDBF8', tint: '#0D2E3B' },
  },
  pink: {
    label: 'Pink',
    header: '#8F1558',
    light: { fill: '#CC1F7C', onFill: '#FFFFFF', text: '#AB1566', tint: '#FFDFF0' },
    dark: { fill: '#FF7CC0', onFill: '#2E0519', text: '#FFA0D1', tint: '#3E1630' },
  },
  black: {
    label: 'Black',
    header: '#1B202C',
    light: { fill: '#1B202C', onFill: '#FFFFFF', text: '#1B202C', tint: '#DADDE5' },
    dark: { fill: '#667089', onFill: '#FFFFFF', text: '#B9C1D3', tint: '#1F2532' },
  },
  white: {
    label: 'White',
    header: '#525C70',
    light: { fill: '#C3CAD8', onFill: '#0D1220', text: '#454E61', tint: '#FFFFFF' },
    dark: { fill: '#F4F6FB', onFill: '#0D1220', text: '#F4F6FB', tint: '#303748' },
  },
};
