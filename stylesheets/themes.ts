interface ThemeColors {
  background: string;
  surface: string;
  raisedSurface: string;
  border: string;
  text: string;
  secondaryText: string;
  brand: string;
  onBrand: string;
  onBrandInactive: string;
  brandHighlight: string;
  redline: string;
  accent: string;
  onAccent: string;
  danger: string;
  dangerFill: string;
  onDangerFill: string;
  warning: string;
  success: string;
  /** Opaque backgrounds on which the matching text colour keeps a contrast of 4.5:1. */
  accentTint: string;
  dangerTint: string;
  warningTint: string;
  successTint: string;
  thumb: string;
  sheet: string;
  backdrop: string;
}

export type ColorName = keyof ThemeColors;

export interface Theme {
  name: 'dark' | 'light';
  colors: ThemeColors;
  /** Indexed by a parameter's position. None is red, which means out of range. */
  seriesColors: string[];
}

const BRAND_COLORS = {
  brand: '#075E68',
  onBrand: '#FFFFFF',
  onBrandInactive: '#BFE3E6',
  brandHighlight: '#347B83',
  redline: '#FFB84D',
  onDangerFill: '#FFFFFF',
  thumb: '#FFFFFF',
  backdrop: '#00000099',
};

export const DARK_THEME: Theme = {
  name: 'dark',
  colors: {
    ...BRAND_COLORS,
    background: '#090C0D',
    sheet: '#0C1112',
    surface: '#151B1D',
    raisedSurface: '#20292C',
    border: '#283235',
    text: '#F2F6F7',
    secondaryText: '#97A6AB',
    accent: '#3DD6CB',
    onAccent: '#032327',
    danger: '#FF6B66',
    dangerFill: '#B3211E',
    warning: '#FFB84D',
    success: '#62D68A',
    accentTint: '#122E2D',
    dangerTint: '#341D1D',
    warningTint: '#322918',
    successTint: '#193024',
  },
  seriesColors: [
    '#3DD6CB',
    '#FFB84D',
    '#7DB1FF',
    '#E98BF5',
    '#A6E05A',
    '#F2F6F7',
    '#FF9466',
    '#A898FF',
    '#F5E663',
    '#C9A98A',
  ],
};

export const LIGHT_THEME: Theme = {
  name: 'light',
  colors: {
    ...BRAND_COLORS,
    background: '#FFFFFF',
    sheet: '#FFFFFF',
    surface: '#EFF4F5',
    raisedSurface: '#DFE8EA',
    border: '#D5DEE0',
    text: '#0D1719',
    secondaryText: '#55666B',
    accent: '#06727C',
    onAccent: '#FFFFFF',
    danger: '#C4211D',
    dangerFill: '#C4211D',
    warning: '#955A00',
    success: '#17703A',
    accentTint: '#E1EFF0',
    dangerTint: '#F9E3E2',
    warningTint: '#F7EDDD',
    successTint: '#E0EEE5',
  },
  seriesColors: [
    '#067F89',
    '#A86400',
    '#2563D6',
    '#B032C2',
    '#47800B',
    '#27343A',
    '#C64D15',
    '#6A52DB',
    '#7F7300',
    '#8A623C',
  ],
};
