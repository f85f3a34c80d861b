import { type Canvas, CANVAS_SIZE, repeatShape } from './canvas';

function drawCloud({ palette, getRandom }: Canvas, index: number): string {
  const transform = `translate(${getRandom(-80, 820)} ${90 + index * 85}) scale(${getRandom(0.7, 1.4)})`;
  return `<g transform="${transform}" fill="${palette.light}" opacity="${getRandom(0.18, 0.4)}">
    <rect width="250" height="34" rx="17"/><circle cx="85" cy="-2" r="34"/><circle cx="140" cy="-12" r="44"/></g>`;
}

function drawDots({ palette, getRandom }: Canvas, count: number, maxRadius: number): string {
  return repeatShape(
    count,
    () => `<circle cx="${getRandom(0, CANVAS_SIZE)}" cy="${getRandom(0, CANVAS_SIZE)}"
      r="${getRandom(1, maxRadius)}" fill="${palette.light}" opacity="${getRandom(0.35, 1)}"/>`,
  );
}

export function drawSky(canvas: Canvas): string {
  const { palette, sun } = canvas;
  const stops = palette.sky.map(
    (color, index) => `<stop offset="${index * 0.32}" stop-color="${color}"/>`,
  );
  const details =
    palette.weather === 'stars'
      ? drawDots(canvas, 190, 3.2)
      : repeatShape(4, (index) => drawCloud(canvas, index));
  return `<linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
    <radialGradient id="halo">
      <stop stop-color="${palette.light}" stop-opacity="0.6"/>
      <stop offset="0.45" stop-color="${palette.light}" stop-opacity="0.16"/>
      <stop offset="1" stop-color="${palette.light}" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>${details}
    <circle cx="${sun.x}" cy="${sun.y}" r="330" fill="url(#halo)"/>
    <circle cx="${sun.x}" cy="${sun.y}" r="82" fill="${palette.light}"/>`;
}

/** Whatever falls in front of the scene. */
export function drawWeather(canvas: Canvas): string {
  const { palette, getRandom } = canvas;
  const getTranslation = (): string =>
    `translate(${getRandom(0, CANVAS_SIZE)} ${getRandom(0, CANVAS_SIZE)})`;
  switch (palette.weather) {
    case 'snow':
      return drawDots(canvas, 140, 7);
    case 'rain':
      return repeatShape(
        130,
        () =>
          `<path transform="${getTranslation()}" d="M0 0l-12 46" stroke="${palette.light}" stroke-width="2.5" opacity="0.35"/>`,
      );
    case 'petals':
      return repeatShape(
        46,
        () => `<path transform="${getTranslation()} rotate(${getRandom(0, 360)}) scale(${getRandom(0.6, 1.3)})"
        d="M0 0q14-15 30 0q-14 15-30 0" fill="${palette.accent}" opacity="0.85"/>`,
      );
    default:
      return '';
  }
}
