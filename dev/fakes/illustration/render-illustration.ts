import { renderAsync } from '@resvg/resvg-js';
import { join } from 'node:path';

import { PROJECT_ROOT } from '../../project-root';

import { CANVAS_SIZE, createRandomGenerator, type RandomGenerator } from './canvas';
import { PALETTES } from './palettes';
import { SCENES } from './scenes';
import { drawSky, drawWeather } from './sky';
import { SUBJECTS } from './subjects';

const FONT_PATH = join(
  PROJECT_ROOT,
  'node_modules/pretendard/dist/public/static/Pretendard-Bold.otf',
);

/** Returns the first option whose keywords are in `prompt`, or else a random one. */
function selectOption<Option extends { keywordPattern: RegExp }>(
  options: Option[],
  prompt: string,
  getRandom: RandomGenerator,
): Option {
  const option =
    options.find(({ keywordPattern }) => keywordPattern.test(prompt)) ??
    options[Math.floor(getRandom(0, options.length))];
  if (!option) throw new Error('options is empty');
  return option;
}

/** Renders a PNG that depends only on `prompt`, with the SVG markup `overlay` on top. */
export async function renderIllustration(prompt: string, overlay = ''): Promise<Buffer> {
  const getRandom = createRandomGenerator(prompt);
  const palette = selectOption(PALETTES, prompt, getRandom);
  const scene = selectOption(SCENES, prompt, getRandom);
  const subject = SUBJECTS.find(({ keywordPattern }) => keywordPattern.test(prompt));
  const canvas = { palette, getRandom, sun: { x: getRandom(200, 800), y: getRandom(280, 370) } };

  const layers = [
    drawSky(canvas),
    scene.drawScene(canvas),
    subject?.drawSubject(canvas),
    drawWeather(canvas),
    overlay,
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${layers.join('')}</svg>`;
  const image = await renderAsync(svg, {
    font: { loadSystemFonts: false, fontFiles: [FONT_PATH] },
  });
  return image.asPng();
}
