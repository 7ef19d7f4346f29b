import type {ColorName} from '../../stylesheets/themes';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, {content: ColorName; fill: ColorName}> =
  {
    neutral: {content: 'secondaryText', fill: 'raisedSurface'},
    accent: {content: 'accent', fill: 'accentTint'},
    success: {content: 'success', fill: 'successTint'},
    warning: {content: 'warning', fill: 'warningTint'},
    danger: {content: 'danger', fill: 'dangerTint'},
  };
