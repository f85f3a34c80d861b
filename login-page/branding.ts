import {
  LOGO_BAR_WIDTH,
  LOGO_BARS_PATH,
  LOGO_BUBBLE_PATH,
  LOGO_VIEW_BOX_SIZE,
} from '@/constants/logo-geometry';
import { applyOpacity, COLORS } from '@/constants/theme';

import { getElement } from './dom';

/** Gives the page the app's colours and logo. */
export function applyBranding(): void {
  for (const [name, value] of Object.entries({ ...COLORS, glow: applyOpacity('glow', 0.26) })) {
    document.documentElement.style.setProperty(`--${name}`, value);
  }
  getElement('svg', SVGElement).setAttribute(
    'viewBox',
    `0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`,
  );
  getElement('#logo-bubble', SVGElement).setAttribute('d', LOGO_BUBBLE_PATH);
  const bars = getElement('#logo-bars', SVGElement);
  bars.setAttribute('d', LOGO_BARS_PATH);
  bars.setAttribute('stroke-width', String(LOGO_BAR_WIDTH));
}
