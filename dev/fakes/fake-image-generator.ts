import type { ImageGenerator } from '../../functions/src/media/image-generator';

import { renderIllustration } from './illustration/render-illustration';

const SAMPLE_MARK = `<rect x="40" y="40" width="330" height="72" rx="36" opacity="0.45"/>
  <text x="205" y="90" text-anchor="middle" font-family="Pretendard" font-size="38" fill="white">SAMPLE · 예시</text>`;

export const fakeImageGenerator: ImageGenerator = {
  async generateImage(prompt) {
    const bytes = await renderIllustration(prompt, SAMPLE_MARK);
    return { ok: true, file: { bytes, format: 'png' } };
  },
};
