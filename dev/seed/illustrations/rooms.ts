import * as furniture from './furniture';
import type { Palette } from './furniture';
import { createSvg, drawEllipse, drawRect, drawShape, drawStroke, pickVariant } from './svg';

const PALETTES: [Palette, ...Palette[]] = [
  { wall: '#F1E4D3', floor: '#C99C6E', wood: '#9A6B43', fabric: '#4F7C82', accent: '#E0A14B' },
  { wall: '#D6E2D9', floor: '#D8B98F', wood: '#B48455', fabric: '#C5684E', accent: '#EBCB8B' },
  { wall: '#DCE3EE', floor: '#A98262', wood: '#6E4F3A', fabric: '#34497A', accent: '#D98C7A' },
  { wall: '#F3DCD6', floor: '#DCC5A4', wood: '#C39A6B', fabric: '#6F8F6A', accent: '#B5525C' },
  { wall: '#EFEBE3', floor: '#B9714F', wood: '#7C5A40', fabric: '#D3A23C', accent: '#5C8791' },
  { wall: '#E3DCEC', floor: '#C7AA88', wood: '#8A6A52', fabric: '#7A5C8E', accent: '#E7B7A0' },
  { wall: '#F5EBC8', floor: '#9C8A7A', wood: '#5F5148', fabric: '#8F3A48', accent: '#7FA6A0' },
];

function drawRoom(variant: number, drawContents: (palette: Palette) => string[]): string {
  const palette = pickVariant(PALETTES, variant);
  const floorboards = Array.from(
    { length: 11 },
    (_, index) => `M${index * 120} 650L${index * 170 - 250} 900`,
  );
  const shapes = [
    drawRect(0, 0, 1200, 650, palette.wall, 0),
    drawRect(0, 650, 1200, 250, palette.floor, 0),
    drawStroke(floorboards.join(''), '#00000014', 3),
    drawRect(0, 630, 1200, 22, '#FFFDF8', 0),
    drawStroke('M600 0V90', '#3B3A40', 4),
    drawShape('M545 140Q550 85 600 85T655 140Z', palette.accent),
    drawEllipse(600, 800, 400, 62, '#FFFFFF55'),
    ...drawContents(palette),
  ];
  return createSvg(1200, 900, shapes, variant % 2 === 1);
}

export function drawBedroom(variant: number): string {
  const drawDecoration = variant % 4 < 2 ? furniture.drawBookshelf : furniture.drawPoster;
  return drawRoom(variant, (palette) =>
    variant % 3 === 1
      ? [
          furniture.drawWardrobe(40, 680, palette),
          drawDecoration(400, 350, palette),
          furniture.drawWindow(860, 500, palette),
          furniture.drawBed(320, 770, 450, palette),
          furniture.drawPlant(1080, 740),
        ]
      : [
          drawDecoration(140, 340, palette),
          furniture.drawWindow(660, 480, palette),
          furniture.drawDesk(640, 710, palette),
          furniture.drawBed(110, 770, variant % 3 === 0 ? 340 : 420, palette),
          furniture.drawPlant(1080, 720),
        ],
  );
}

export function drawLivingRoom(variant: number): string {
  return drawRoom(variant, (palette) => [
    furniture.drawPoster(100, 380, palette),
    furniture.drawBookshelf(390, 340, palette),
    furniture.drawWindow(800, 500, palette),
    furniture.drawSofa(110, 710, palette),
    furniture.drawTable(720, 820, 110, palette),
    furniture.drawPlant(1100, 730),
  ]);
}

export function drawKitchen(variant: number): string {
  return drawRoom(variant, (palette) => [
    furniture.drawKitchenUnits(50, 690, palette),
    furniture.drawPoster(900, 400, palette),
    furniture.drawTable(960, 850, 190, palette),
  ]);
}
