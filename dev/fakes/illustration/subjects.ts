import type { Canvas } from './canvas';

interface Subject {
  keywordPattern: RegExp;
  drawSubject: (canvas: Canvas) => string;
}

function drawLedge({ palette }: Canvas): string {
  return `<rect y="860" width="100%" height="140" fill="${palette.land[3]}"/>
    <rect y="850" width="100%" height="16" fill="${palette.land[1]}"/>`;
}

function drawPet(canvas: Canvas, earsPath: string): string {
  const { light, accent, land } = canvas.palette;
  return `${drawLedge(canvas)}<g transform="translate(500 860)" stroke-linecap="round" stroke-linejoin="round">
    <path d="M90-22q120 0 95-130" fill="none" stroke="${accent}" stroke-width="36"/>
    <path d="M-105 0q-45-130 50-240h110q95 110 50 240z" fill="${light}"/>
    <ellipse cy="-280" rx="112" ry="92" fill="${light}"/>
    <path d="${earsPath}" fill="${accent}"/><path d="${earsPath}" transform="scale(-1 1)" fill="${accent}"/>
    <path d="M-76-200q76 42 152 0" fill="none" stroke="${accent}" stroke-width="16"/>
    <path d="M-64-286q18-20 36 0M28-286q18-20 36 0M-24-250q12 14 24-6q12 20 24 6M-30-70v62M30-70v62"
      fill="none" stroke="${land[2]}" stroke-width="7"/></g>`;
}

function drawCup(canvas: Canvas): string {
  const { light, accent } = canvas.palette;
  return `${drawLedge(canvas)}<g transform="translate(490 850)" stroke-linecap="round">
    <path d="M130-190c120-20 110 120-20 115" fill="none" stroke="${light}" stroke-width="28"/>
    <path d="M-150-230h300q0 170-80 205h-140q-80-35-80-205" fill="${light}"/>
    <ellipse cy="-230" rx="144" ry="26" fill="#6B3F2A" stroke="${light}" stroke-width="12"/>
    <path d="M-210-28h420q-30 30-90 30h-240q-60 0-90-30" fill="${accent}"/>
    <path d="M-50-290q-30-35 0-70t0-70M40-300q-30-35 0-70t0-70" fill="none" stroke="${light}" stroke-width="14" opacity="0.6"/></g>`;
}

function drawBalloon({ palette, sun }: Canvas): string {
  return `<g transform="translate(${sun.x < 500 ? 720 : 280} 250)">
    <path d="M-28 150l8 50h40l8-50" fill="none" stroke="${palette.land[3]}" stroke-width="4"/>
    <path d="M-30 155C-190 20-130-130 0-130S190 20 30 155z" fill="${palette.accent}"/>
    <path d="M-12 155C-80 20-60-130 0-130S80 20 12 155z" fill="${palette.light}"/>
    <rect x="-26" y="192" width="52" height="38" rx="9" fill="${palette.land[3]}"/></g>`;
}

export const SUBJECTS: Subject[] = [
  {
    keywordPattern: /\b(cats?|kittens?)\b|고양이/i,
    drawSubject: (canvas) => drawPet(canvas, 'M30-366l72-54l2 108q-26-42-74-54'),
  },
  {
    keywordPattern: /\b(dogs?|pupp)|강아지/i,
    drawSubject: (canvas) => drawPet(canvas, 'M56-366q90-6 96 110q-10 50-50 20q-10-70-46-130'),
  },
  { keywordPattern: /\b(coffee|caf[eé]|latte|tea\b)|커피|카페|라떼/i, drawSubject: drawCup },
  { keywordPattern: /\bballoon|열기구|풍선/i, drawSubject: drawBalloon },
];
