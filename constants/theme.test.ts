import { hex as getContrastRatio } from 'wcag-contrast';

import { COLORS } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'card', 'surface', 'dangerSurface', 'accentSurface', 'searchMatch'],
  textSecondary: ['background', 'card', 'surface', 'dangerSurface', 'accentSurface'],
  textTertiary: ['background', 'card', 'logBackground'],
  accent: ['background', 'card', 'accentSurface'],
  danger: ['background', 'card', 'dangerSurface'],
  warning: ['background', 'card', 'warningSurface'],
  onFill: ['primaryStart', 'primaryEnd', 'destructive'],
  onCurrentSearchMatch: ['currentSearchMatch'],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

it.each(['light', 'dark'])('has readable text on every background in the %s theme', (theme) => {
  const colors = COLORS[theme];

  const weakPairs = COLOR_PAIRS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
  );

  expect(weakPairs).toEqual([]);
});
