import { createSvg, drawEllipse, drawRect, drawShape, drawStroke, pickVariant } from './svg';

export type ItemColors = { wall: string; main: string; accent: string };

/** Draws on a 1200×900 canvas whose ground line is y = 740. */
export type ItemDrawing = (colors: ItemColors) => string[];

export const INK = '#2F2B33';
export const PAPER = '#FFFDF8';
export const METAL = '#B9BEC7';
export const SHADE = '#00000022';

const PALETTES: [ItemColors, ...ItemColors[]] = [
  { wall: '#DDD5E8', main: '#2F5D8A', accent: '#F0B34A' },
  { wall: '#CFDDD4', main: '#C4503F', accent: '#F3D9A4' },
  { wall: '#EDDCC6', main: '#3F7A72', accent: '#E58B4C' },
  { wall: '#D2DDEC', main: '#7B4B8C', accent: '#F2A7A0' },
  { wall: '#EED5D6', main: '#46648F', accent: '#E9C46A' },
  { wall: '#E6E2C8', main: '#8F3A48', accent: '#7FB3A8' },
  { wall: '#D3E5E6', main: '#D99A2B', accent: '#4A6FA5' },
];

export function drawItemPhoto(drawItem: ItemDrawing, variant: number, isMirrored = false): string {
  const colors = pickVariant(PALETTES, variant);
  const backdrop = [
    drawRect(0, 0, 1200, 900, colors.wall, 0),
    drawShape('M0 0H330L760 660H250L0 280Z', '#FFFFFF30'),
    drawRect(0, 660, 1200, 240, '#00000012', 0),
    drawEllipse(600, 748, 360, 30, '#00000018'),
  ];
  return createSvg(1200, 900, [...backdrop, ...drawItem(colors)], isMirrored);
}

function drawWheel(x: number): string[] {
  const spokes = Array.from({ length: 8 }, (_, index) => {
    const angle = (index * Math.PI) / 8;
    const [deltaX, deltaY] = [Math.cos(angle) * 150, Math.sin(angle) * 150];
    return `M${x - deltaX} ${580 - deltaY}L${x + deltaX} ${580 + deltaY}`;
  });
  return [
    drawStroke(spokes.join(''), '#8B9099', 3),
    drawStroke(`M${x - 155} 580a155 155 0 1 0 310 0a155 155 0 1 0 -310 0`, INK, 20),
  ];
}

export const drawBike: ItemDrawing = ({ main }) => [
  ...drawWheel(340),
  ...drawWheel(860),
  drawStroke('M495 370L478 305M780 350L760 265Q750 235 690 245', METAL, 14),
  drawStroke('M340 580L495 370H785L560 590ZM495 370L560 590M778 340L860 580', main, 20),
  drawShape('M415 285Q470 270 550 298Q490 325 425 318Z', '#6B4630'),
  drawStroke('M715 241L675 248', '#6B4630', 22),
  drawEllipse(560, 590, 42, 42, INK),
  drawStroke('M560 590L595 660M570 662H625', METAL, 14),
  drawShape('M800 275H945L925 375H822Z', '#C79A5B'),
  drawStroke('M810 308H936M817 342H929M848 278V372M896 278V372', SHADE, 6),
];

export const drawTextbook: ItemDrawing = ({ main, accent }) => [
  drawRect(400, 172, 420, 560, PAPER, 14),
  drawRect(380, 160, 420, 580, main, 14),
  drawRect(380, 160, 40, 580, SHADE, 14),
  drawStroke('M475 240H730M475 290H640', PAPER, 24),
  drawShape('M480 610C570 610 560 400 610 400S650 610 740 610Z', accent),
  drawStroke('M475 380V612H750', PAPER, 7),
  drawStroke('M475 680H580', '#FFFFFF88', 12),
  drawStroke('M865 730L835 450', accent, 20),
];

export const drawBookStack: ItemDrawing = ({ main, accent }) => [
  ...[main, accent, INK, '#B5525C'].flatMap((color, index) => {
    const [x, y, width] = [300 + (index % 2) * 45 + index * 12, 640 - index * 96, 590 - index * 40];
    return [
      drawRect(x, y, width, 96, color, 16),
      index % 2
        ? drawStroke(`M${x + 50} ${y + 14}v68M${x + 130} ${y + 48}h210`, PAPER, 12)
        : drawRect(x + 26, y + 16, width - 26, 64, PAPER, 10),
    ];
  }),
  drawStroke('M660 255C725 250 725 325 660 322', PAPER, 16),
  drawRect(545, 225, 120, 127, PAPER, 20),
];

function drawDisplay(x: number, y: number, { main, accent }: ItemColors): string[] {
  return [
    drawRect(x, y, 620, 400, INK, 22),
    drawRect(x + 20, y + 20, 580, 356, main, 8),
    drawEllipse(x + 460, y + 120, 48, 48, accent),
    drawShape(`M${x + 20} ${y + 376}v-70l160 -150l140 140l90 -70l190 150Z`, '#FFFFFF55'),
  ];
}

export const drawLaptop: ItemDrawing = (colors) => [
  ...drawDisplay(290, 200, colors),
  drawShape('M290 600H910L1010 720H190Z', '#D5D9E0'),
  drawStroke('M325 618H875M308 640H892M290 662H910', '#565B66', 13),
  drawRect(520, 682, 160, 28, METAL, 6),
  drawRect(190, 718, 820, 24, METAL, 12),
];

export const drawMonitor: ItemDrawing = (colors) => [
  drawRect(560, 560, 80, 165, '#8B9099'),
  drawRect(450, 715, 300, 28, INK, 14),
  ...drawDisplay(290, 180, colors),
];

export const drawHeadphones: ItemDrawing = ({ main, accent }) => [
  drawStroke('M380 560V430C380 130 820 130 820 430V560', METAL, 20),
  drawStroke('M385 385C425 145 775 145 815 385', main, 54),
  ...[325, 755].map((x) => drawRect(x, 500, 120, 215, main, 56)),
  ...[405, 710].map((x) => drawRect(x, 475, 85, 265, INK, 42)),
  drawStroke('M360 570V645M840 570V645', accent, 12),
];
