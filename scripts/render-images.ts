/** Renders assets/images from assets/logo.svg. Needs `rsvg-convert` and ImageMagick's `convert`. */
import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { COLORS } from '@/constants/theme';

interface LogoVariant {
  size: number;
  viewBox: string;
  /** SVG elements, which can refer to the ids in logo.svg. */
  content: string;
}

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const IONICONS_FONT =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');

const LOGO_VIEW_BOX = '0 0 96 96';
/** Android shows the central two thirds of an adaptive icon's layers. */
const ADAPTIVE_VIEW_BOX = '-24 -24 144 144';
const ADAPTIVE_SIZE = 432;
const GLYPH_SIZE = 150;

const BACKGROUND = '<rect width="96" height="96" fill="url(#background-fill)"/>';
const MARK = '<use href="#mark"/>';
const ROUNDED_LOGO = `<use href="#tile"/>${MARK}`;
/** Android draws a monochrome icon in one flat colour, so solid beams replace the gradient. */
const SILHOUETTE = `<g fill="#fff">
  <use href="#lighthouse"/>
  <path d="M36 29L17 21V43L36 35ZM60 29L79 21V43L60 35Z"/>
</g>`;

const LOGO_VARIANTS: Record<string, LogoVariant> = {
  icon: { size: 1024, viewBox: LOGO_VIEW_BOX, content: BACKGROUND + MARK },
  splash: { size: 512, viewBox: LOGO_VIEW_BOX, content: ROUNDED_LOGO },
  logo: { size: 288, viewBox: LOGO_VIEW_BOX, content: ROUNDED_LOGO },
  favicon: { size: 48, viewBox: LOGO_VIEW_BOX, content: ROUNDED_LOGO },
  'adaptive-background': { size: ADAPTIVE_SIZE, viewBox: LOGO_VIEW_BOX, content: BACKGROUND },
  'adaptive-foreground': { size: ADAPTIVE_SIZE, viewBox: ADAPTIVE_VIEW_BOX, content: MARK },
  'adaptive-monochrome': { size: ADAPTIVE_SIZE, viewBox: '-36 -35 168 168', content: SILHOUETTE },
  'notification-icon': { size: 96, viewBox: '14 15 68 68', content: SILHOUETTE },
};

const QUICK_ACTION_GLYPHS: Record<string, keyof typeof glyphMap> = {
  'quick-action-overview': 'layers',
  'quick-action-incidents': 'alert-circle',
  'quick-action-favourite': 'star',
};

function getImagePath(name: string): string {
  return path.join(ASSETS_DIRECTORY, 'images', `${name}.png`);
}

function renderLogoVariant(name: string, { size, viewBox, content }: LogoVariant): void {
  const logo = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">
    <defs>${logo}</defs>${content}
  </svg>`;
  execFileSync('rsvg-convert', ['--output', getImagePath(name)], { input: svg });
}

function renderGlyph(name: string, glyph: keyof typeof glyphMap): void {
  execFileSync('convert', [
    ...['-size', `${ADAPTIVE_SIZE}x${ADAPTIVE_SIZE}`, 'canvas:none'],
    ...['-font', IONICONS_FONT, '-pointsize', `${GLYPH_SIZE}`, '-fill', COLORS.light.accent],
    ...['-gravity', 'center', '-annotate', '0', String.fromCodePoint(glyphMap[glyph])],
    ...['-strip', `PNG32:${getImagePath(name)}`],
  ]);
}

Object.entries(LOGO_VARIANTS).forEach(([name, variant]) => renderLogoVariant(name, variant));
Object.entries(QUICK_ACTION_GLYPHS).forEach(([name, glyph]) => renderGlyph(name, glyph));

// App Store Connect rejects an icon that has an alpha channel.
execFileSync('convert', [getImagePath('icon'), '-strip', `PNG24:${getImagePath('icon')}`]);
