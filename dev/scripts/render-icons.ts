import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';

import {
  LOGO_BAR_WIDTH,
  LOGO_BARS_PATH,
  LOGO_BUBBLE_PATH,
  LOGO_VIEW_BOX_SIZE,
} from '@/constants/logo-geometry';
import { COLORS } from '@/constants/theme';

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The logo's share of the image's width. */
  logoScale: number;
  fill: string;
  background?: string;
}

const GRADIENT_FILL = 'url(#gradient)';

const ICONS: IconSpec[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    logoScale: 0.6,
    fill: GRADIENT_FILL,
    background: COLORS.onAccent,
  },
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: 0.4, fill: GRADIENT_FILL },
  { fileName: 'splash-icon.png', sizePx: 1024, logoScale: 0.6, fill: COLORS.accent },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 0.85, fill: 'white' },
];

function buildSvg({ logoScale, fill }: IconSpec): string {
  const size = LOGO_VIEW_BOX_SIZE / logoScale;
  const origin = (LOGO_VIEW_BOX_SIZE - size) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${size} ${size}">
    <linearGradient id="gradient" x1="0.2" y1="0" x2="0.8" y2="1">
      <stop stop-color="${COLORS.accentLight}"/><stop offset="1" stop-color="${COLORS.accentStrong}"/>
    </linearGradient>
    <mask id="bars">
      <path d="${LOGO_BUBBLE_PATH}" fill="white"/>
      <path d="${LOGO_BARS_PATH}" stroke="black" stroke-width="${LOGO_BAR_WIDTH}" stroke-linecap="round"/>
    </mask>
    <path d="${LOGO_BUBBLE_PATH}" fill="${fill}" mask="url(#bars)"/>
  </svg>`;
}

for (const icon of ICONS) {
  const renderer = new Resvg(buildSvg(icon), {
    background: icon.background,
    fitTo: { mode: 'width', value: icon.sizePx },
  });
  writeFileSync(`assets/${icon.fileName}`, renderer.render().asPng());
}
