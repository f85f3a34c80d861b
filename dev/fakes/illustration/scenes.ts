import { type Canvas, CANVAS_SIZE, repeatShape } from './canvas';

interface Scene {
  keywordPattern: RegExp;
  drawScene: (canvas: Canvas) => string;
}

/** `depth` runs from 0, the farthest layer, to 3. */
type LayerRenderer = (color: string, depth: number) => string;

function drawLayers({ palette }: Canvas, drawLayer: LayerRenderer): string {
  return palette.land.map(drawLayer).join('');
}

/** Draws a rolling ridge with `itemCount` results of `drawItem` standing on it. */
function drawRidge(
  { getRandom }: Canvas,
  color: string,
  baseY: number,
  itemCount = 0,
  drawItem = (): string => '',
): string {
  const [phase, wavelength, amplitude] = [getRandom(0, 7), getRandom(130, 220), getRandom(25, 50)];
  const getY = (x: number): number => baseY + Math.sin(phase + x / wavelength) * amplitude;
  const outline = repeatShape(101, (index) => `L${index * 10} ${getY(index * 10)}`);
  const items = repeatShape(itemCount, (index) => {
    const x = ((index + getRandom(0.1, 0.9)) * CANVAS_SIZE) / itemCount;
    return `<g transform="translate(${x} ${getY(x) + 8})">${drawItem()}</g>`;
  });
  return `<g fill="${color}"><path d="M0 ${CANVAS_SIZE}${outline}V${CANVAS_SIZE}z"/>${items}</g>`;
}

function drawPine(scale: number): string {
  return `<path transform="scale(${scale})" d="M-4 0v-14h-26l19-28h-12l16-26h-9l16-34l16 34h-9l16 26h-12l19 28h-26v14z"/>`;
}

function drawPeak({ palette }: Canvas, color: string, x: number, y: number): string {
  return `<g transform="translate(${x} ${y})"><path d="M0 0L560 640H-560z" fill="${color}"/>
    <path d="M0 0l84 96l-44-14l-30 38l-34-40l-60 16z" fill="${palette.light}" opacity="0.8"/>
    <path d="M0 0L560 640H90L20 300l36-70l-46-110z" fill="${palette.land[3]}" opacity="0.2"/></g>`;
}

function drawMountains(canvas: Canvas): string {
  const { getRandom } = canvas;
  return drawLayers(canvas, (color, depth) => {
    if (depth >= 2)
      return drawRidge(canvas, color, 580 + depth * 110, 9, () =>
        drawPine(depth * getRandom(0.3, 0.55)),
      );
    return repeatShape(3 - depth, (index) =>
      drawPeak(
        canvas,
        color,
        index * 400 + depth * 200 + getRandom(30, 170),
        getRandom(380, 470) + depth * 80,
      ),
    );
  });
}

function drawForest(canvas: Canvas): string {
  return drawLayers(canvas, (color, depth) =>
    drawRidge(canvas, color, 590 + depth * 110, 26 - depth * 7, () =>
      drawPine((0.8 + depth * 0.6) * canvas.getRandom(0.75, 1.2)),
    ),
  );
}

function drawDesert(canvas: Canvas): string {
  return drawLayers(canvas, (color, depth) =>
    drawRidge(
      canvas,
      color,
      580 + depth * 105,
      2,
      () => `<path transform="scale(${0.3 + depth * 0.5})" fill="none"
      d="M0 0v-120M0-42q-32 0-32-24v-22M0-58q30 0 30-22v-20" stroke="${color}" stroke-width="17" stroke-linecap="round"/>`,
    ),
  );
}

function drawFlower({ palette, getRandom }: Canvas, scale: number): string {
  const color = getRandom(0, 1) < 0.5 ? palette.accent : palette.light;
  const petals = repeatShape(
    7,
    (index) => `<ellipse transform="rotate(${index * 51.4})" cy="-15" rx="7.5" ry="13"/>`,
  );
  return `<g transform="scale(${scale * getRandom(0.7, 1.2)}) rotate(${getRandom(-12, 12)})">
    <path d="M-2 0v-90h4v56q6-20 26-22q-4 24-26 30v26z"/>
    <g transform="translate(0 -92)" fill="${color}">${petals}<circle r="8" fill="#F6B23C"/></g></g>`;
}

function drawMeadow(canvas: Canvas): string {
  return drawLayers(canvas, (color, depth) =>
    drawRidge(canvas, color, 590 + depth * 110, 22 - depth * 5, () =>
      drawFlower(canvas, depth * 0.5),
    ),
  );
}

function drawSea(canvas: Canvas): string {
  const { palette, getRandom, sun } = canvas;
  const reflections = repeatShape(16, (index) => {
    const width = getRandom(60, 150) + index * 11;
    return `<rect x="${sun.x - width / 2 + getRandom(-35, 35)}" y="${632 + index * 22}" width="${width}" height="7" rx="3.5"
      fill="${palette.light}" opacity="${0.8 - index * 0.045}"/>`;
  });
  return `${drawRidge(canvas, palette.land[0], 570)}${drawRidge(canvas, palette.land[2], 615)}
    <linearGradient id="water" x2="0" y2="1">
      <stop stop-color="${palette.sky[1]}"/><stop offset="1" stop-color="${palette.land[2]}"/>
    </linearGradient>
    <rect y="620" width="100%" height="380" fill="url(#water)"/>${reflections}
    <g transform="translate(${sun.x < 500 ? 760 : 240} ${getRandom(730, 800)})">
      <path d="M-95 0h190q-20 38-60 38h-80q-34 0-50-38M-3 0v-230h6v230" fill="${palette.land[3]}"/>
      <path d="M10-225q80 90 85 210h-85z" fill="${palette.light}"/>
      <path d="M-10-190l-75 175h75z" fill="${palette.accent}"/></g>`;
}

function drawBuilding(
  { palette, getRandom }: Canvas,
  color: string,
  depth: number,
  x: number,
): string {
  const windows = repeatShape(
    depth * 9,
    (index) => `<rect x="${18 + (index % 3) * 28}" y="${22 + Math.floor(index / 3) * 36}"
      width="13" height="18" rx="2" fill="${palette.accent}" opacity="${getRandom(0, 1) < 0.45 ? depth * 0.3 : 0.08}"/>`,
  );
  const roof = getRandom(0, 1) < 0.3 ? 'M25 1v-25h25v-50h5v50h25v25' : '';
  return `<g transform="translate(${x} ${getRandom(400, 580) + depth * 105})">
    <path d="M0 0h105v700H0z${roof}" fill="${color}"/>${windows}</g>`;
}

function drawCity(canvas: Canvas): string {
  return drawLayers(canvas, (color, depth) =>
    repeatShape(11, (index) => drawBuilding(canvas, color, depth, index * 112 - depth * 45)),
  );
}

export const SCENES: Scene[] = [
  {
    keywordPattern:
      /\b(sea|ocean|beach|river|lake|boat|sail)|바다|해변|한강|강가|강변|호수|돛단배/i,
    drawScene: drawSea,
  },
  {
    keywordPattern: /\b(city|seoul|skyline|street|office|town)|도시|서울|야경|거리|회사/i,
    drawScene: drawCity,
  },
  {
    keywordPattern: /\b(forest|tree|wood|pine|park|camp)|숲|나무|공원|산책|캠핑/i,
    drawScene: drawForest,
  },
  {
    keywordPattern: /\b(flower|garden|meadow|field|blossom|hill)|꽃|정원|들판|언덕/i,
    drawScene: drawMeadow,
  },
  { keywordPattern: /\b(desert|dune|cactus|sand)|사막|모래|선인장/i, drawScene: drawDesert },
  { keywordPattern: /\b(mountain|peak|hik|alps|valley)|산|계곡/i, drawScene: drawMountains },
];
