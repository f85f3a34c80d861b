import { fakeImageGenerator } from './fake-image-generator';
import { renderIllustration } from './illustration/render-illustration';

it.each([
  ['A cat by the sea', true],
  ['A cat by the calm sea', false],
])(
  'compared with "A cat by the sea", the picture for %j is identical: %s',
  async (prompt, isIdentical) => {
    const referenceBytes = await renderIllustration('A cat by the sea');

    expect(referenceBytes.equals(await renderIllustration(prompt))).toBe(isIdentical);
  },
);

it('adds the sample mark to the illustration', async () => {
  const unmarkedBytes = await renderIllustration('A cat');

  const result = await fakeImageGenerator.generateImage('A cat');

  expect(result.ok && !unmarkedBytes.equals(result.file.bytes)).toBe(true);
});
