import { drawEllipse, drawRect, drawShape, drawStroke, translateShapes } from './svg';

// Each piece is drawn upwards from its origin, which is where it meets the floor.

export type Palette = { wall: string; floor: string; wood: string; fabric: string; accent: string };

const SHADOW = '#00000018';
const WHITE = '#FFFDF8';
const GRAPHITE = '#3B3A40';

export function drawBed(x: number, y: number, width: number, { wood, fabric, accent }: Palette) {
  const pillowOffsets = width > 400 ? [40, width - 190] : [width / 2 - 75];
  return translateShapes(x, y, [
    drawEllipse(width / 2, 0, width / 2 + 50, 20, SHADOW),
    drawRect(10, -340, width - 20, 200, wood, 26),
    drawShape(`M15 -225H${width - 15}L${width + 20} -110H-20Z`, WHITE),
    ...pillowOffsets.map((offset) => drawRect(offset, -275, 150, 72, '#F3EDE2', 28)),
    drawShape(`M2 -185H${width - 2}L${width + 26} -110V-28H-26V-110Z`, fabric),
    drawShape(`M-16 -138H${width + 16}L${width + 26} -110V-84H-26V-110Z`, accent),
    drawRect(0, -28, 22, 28, wood),
    drawRect(width - 22, -28, 22, 28, wood),
  ]);
}

export function drawDesk(x: number, y: number, { wood, accent }: Palette) {
  return translateShapes(x, y, [
    drawStroke('M22 -170L8 0M278 -170L292 0', GRAPHITE, 10),
    drawRect(0, -186, 300, 18, wood),
    drawRect(60, -262, 112, 72, GRAPHITE, 6),
    drawRect(67, -255, 98, 58, '#BFDCEB'),
    drawStroke('M255 -188L268 -260L232 -296', GRAPHITE, 6),
    drawShape('M198 -276L226 -314L250 -288L222 -258Z', accent),
    drawStroke('M110 -70L96 40M190 -70L204 40', GRAPHITE, 8),
    drawRect(95, -165, 110, 105, accent, 24),
  ]);
}

export function drawWardrobe(x: number, y: number, { wood }: Palette) {
  return translateShapes(x, y, [
    drawRect(0, -490, 230, 490, wood, 8),
    drawRect(14, -474, 95, 450, '#FFFFFF22'),
    drawRect(121, -474, 95, 450, '#FFFFFF22'),
    drawStroke('M96 -270V-215M134 -270V-215', GRAPHITE, 6),
  ]);
}

export function drawSofa(x: number, y: number, { wood, fabric, accent }: Palette) {
  return translateShapes(x, y, [
    drawEllipse(270, 0, 310, 18, SHADOW),
    drawStroke('M50 -30V0M490 -30V0', wood, 16),
    drawRect(30, -250, 480, 180, fabric, 40),
    drawRect(0, -160, 540, 135, fabric, 34),
    drawRect(66, -128, 200, 54, '#FFFFFF30', 18),
    drawRect(274, -128, 200, 54, '#FFFFFF30', 18),
    drawRect(80, -215, 100, 92, accent, 20),
    drawRect(365, -210, 95, 86, WHITE, 20),
  ]);
}

export function drawTable(x: number, y: number, height: number, { wood, accent }: Palette) {
  return translateShapes(x, y, [
    drawStroke(`M-95 ${-height}L-120 0M95 ${-height}L120 0`, GRAPHITE, 10),
    drawEllipse(0, -height, 170, 26, wood),
    drawEllipse(-18, -height - 40, 17, 17, '#E8912D'),
    drawEllipse(14, -height - 42, 17, 17, '#E9C63F'),
    drawShape(`M-55 ${-height - 36}H55Q45 ${-height} 0 ${-height}T-55 ${-height - 36}Z`, accent),
  ]);
}

export function drawKitchenUnits(x: number, y: number, { wood, fabric, accent }: Palette) {
  return translateShapes(x, y, [
    drawRect(0, -370, 640, 160, '#FFFFFF88'),
    ...[0, 160, 320, 480].flatMap((offset) => [
      drawRect(offset + 2, -520, 156, 150, WHITE),
      drawRect(offset + 2, -200, 156, 200, fabric),
      drawStroke(`M${offset + 55} -392h50M${offset + 55} -172h50`, GRAPHITE, 6),
    ]),
    drawRect(180, -150, 120, 105, GRAPHITE, 10),
    drawRect(-8, -218, 656, 20, wood),
    drawStroke('M500 -220V-285Q500 -312 472 -312T446 -285', '#8E949B', 9),
    drawShape('M205 -218L215 -255L205 -296H255L245 -255L255 -218Z', '#8E949B'),
    drawRect(50, -268, 95, 50, accent, 10),
    drawRect(670, -440, 180, 440, '#E9EDEE', 20),
    drawStroke('M672 -290H848M695 -380v55M695 -255v80', '#8E949B', 6),
  ]);
}

export function drawPlant(x: number, y: number) {
  const drawLeaf = (angle: number, index: number) =>
    `<g transform="rotate(${angle} 0 -70)">${drawEllipse(0, -165, 20, 92, index % 2 ? '#3F7D57' : '#5A9A6C')}</g>`;
  return translateShapes(x, y, [
    ...[-38, -18, 0, 20, 40].map(drawLeaf),
    drawShape('M-48 -84H48L36 0H-36Z', '#C4704B'),
  ]);
}

export function drawWindow(x: number, y: number, { accent }: Palette) {
  return translateShapes(x, y, [
    drawRect(0, -300, 260, 300, WHITE),
    drawRect(12, -288, 236, 276, '#BFE0F2'),
    drawShape('M130 -105Q130 -170 180 -175Q230 -170 230 -105Z', '#9FB1BA'),
    drawShape('M12 -12V-95L62 -122L112 -95V-70H122V-105H248V-12Z', '#E2A878'),
    drawStroke('M130 -290V-10M12 -190H248', WHITE, 10),
    drawShape('M-36 -318H40Q34 -120 -4 30H-36ZM296 -318H220Q226 -120 264 30H296Z', accent),
    drawStroke('M-50 -320H310', GRAPHITE, 7),
  ]);
}

export function drawBookshelf(x: number, y: number, { wood, fabric, accent }: Palette) {
  const colors = [fabric, WHITE, accent, GRAPHITE, fabric, '#D9B45B', accent];
  return translateShapes(x, y, [
    ...colors.map((color, index) => {
      const height = 62 + ((index * 17) % 30);
      return drawRect(20 + index * 26, -height, 23, height, color, 2);
    }),
    drawRect(0, 0, 280, 14, wood),
  ]);
}

export function drawPoster(x: number, y: number, { fabric, accent }: Palette) {
  return translateShapes(x, y, [
    drawRect(50, -150, 190, 160, GRAPHITE),
    drawRect(57, -143, 176, 146, WHITE),
    drawEllipse(190, -100, 20, 20, accent),
    drawShape('M72 -12L125 -105L165 -45L185 -66L218 -12Z', fabric),
  ]);
}
