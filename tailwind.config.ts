import path from 'node:path';
import type { Config } from 'tailwindcss';

import { COLORS, GUTTER, RADII } from './src/constants/theme';

const config: Config = {
  content: [path.join(__dirname, '{src,dev/web}/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...COLORS, transparent: 'transparent' },
    extend: {
      borderRadius: { tile: `${RADII.tile}px`, card: `${RADII.card}px`, sheet: `${RADII.sheet}px` },
      spacing: { gutter: `${GUTTER}px`, control: '52px' },
    },
  },
};

export default config;
