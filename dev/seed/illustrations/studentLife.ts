import { repeatShapes } from './landmarks';
import { createSvg, drawEllipse, drawRect, drawShape, drawStroke, pickVariant } from './svg';

const drawCircle = (x: number, y: number, radius: number, fill: string) =>
  drawEllipse(x, y, radius, radius, fill);

export function drawCoffee(): string {
  return createSvg(1200, 900, [
    drawRect(0, 0, 1200, 900, '#3F7370', 0),
    drawCircle(416, 436, 270, '#00000026'),
    drawCircle(400, 416, 270, '#F6F1EA'),
    drawRect(540, 386, 120, 60, '#E2D9CC', 30),
    drawCircle(400, 416, 194, '#E2D9CC'),
    drawCircle(400, 416, 184, '#FFFFFF'),
    drawCircle(400, 416, 160, '#B5733E'),
    drawShape('M400 520C230 410 330 280 400 366C470 280 570 410 400 520z', '#FFF3DF'),
    drawCircle(944, 616, 230, '#00000026'),
    drawCircle(930, 600, 230, '#F6F1EA'),
    drawStroke('M790 680Q800 540 930 540T1070 680', '#C98637', 60),
    drawStroke('M836 596Q930 500 1024 596', '#DFA04B', 104),
    drawEllipse(930, 554, 56, 78, '#EDB763'),
    drawStroke('M800 130L1020 220', '#D5DADD', 16),
    drawEllipse(780, 122, 46, 32, '#D5DADD'),
  ]);
}

export function drawPizza(): string {
  // The golden angle spreads the toppings evenly.
  const drawToppings = (count: number, phase: number, radius: number, fill: string) =>
    repeatShapes(count, (index) => {
      const distance = 270 * Math.sqrt((index + 0.5) / count);
      const angle = phase + index * 2.4;
      return drawEllipse(
        600 + distance * Math.cos(angle),
        450 + distance * Math.sin(angle),
        radius,
        radius * 0.75,
        fill,
      );
    });
  return createSvg(1200, 900, [
    drawRect(0, 0, 1200, 900, '#FFF8F0', 0),
    ...repeatShapes(8, (index) => drawRect(index * 160, 0, 80, 900, '#C8372D55', 0)),
    ...repeatShapes(6, (index) => drawRect(0, index * 160, 1200, 80, '#C8372D55', 0)),
    drawCircle(612, 466, 410, '#00000026'),
    drawCircle(600, 450, 410, '#FFFFFF'),
    drawCircle(600, 450, 366, '#E3AC5F'),
    drawCircle(600, 450, 318, '#CE4229'),
    ...drawToppings(11, 0, 54, '#FFF4DA'),
    ...drawToppings(8, 1.3, 28, '#3E8340'),
    drawStroke('M600 90V810M288 270L912 630M288 630L912 270', '#7A2A1844', 5),
  ]);
}

export function drawLibrary(): string {
  const colors = [
    '#912338',
    '#2F6690',
    '#E9A23B',
    '#3F7D58',
    '#EFE3CC',
    '#C4633F',
    '#53406B',
  ] as const;
  const drawShelf = (y: number) => [
    ...repeatShapes(27, (index) => {
      const height = 110 + ((index * 29 + y) % 50);
      return drawRect(10 + index * 44, y - height, 38, height, pickVariant(colors, index * 3 + y));
    }),
    drawRect(0, y, 1200, 22, '#8A5A3B', 0),
  ];
  return createSvg(1200, 900, [
    drawRect(0, 0, 1200, 900, '#3E281E', 0),
    ...[190, 390, 590].flatMap(drawShelf),
    drawRect(0, 640, 1200, 260, '#C08A55', 0),
    drawShape('M830 520H1030L1160 800H700z', '#FFF0B344'),
    drawStroke('M930 520V740M870 744H990', '#E3BC5B', 18),
    drawShape('M810 530Q810 440 930 440T1050 530z', '#1F7A55'),
    drawShape(
      'M170 850L230 690Q340 660 430 700Q520 660 630 690L690 850Q540 820 430 860Q320 820 170 850z',
      '#FFFBF0',
    ),
    drawStroke(
      'M430 704V854M260 730H390M246 766H390M232 802H390M470 730H600M470 766H614',
      '#C9BFA8',
      6,
    ),
  ]);
}

export function drawBlackboard(): string {
  return createSvg(1200, 900, [
    drawRect(0, 0, 1200, 900, '#E9E1D2', 0),
    drawRect(50, 60, 1100, 760, '#A9764A', 14),
    drawRect(76, 86, 1048, 708, '#27473D'),
    drawShape('M740 680V470C800 620 880 664 1010 668V680z', '#F7D77466'),
    drawStroke('M160 680H1050l-22-14m22 14l-22 14M600 730V150l-14 22m14-22l14 22', '#F4F4EC', 6),
    drawStroke(
      'M190 668C320 664 400 620 460 470S550 240 600 240S680 320 740 470S880 664 1010 668',
      '#F7D774',
      9,
    ),
    drawStroke(
      'M240 170q-30-10-30 60t-30 60M270 210l44 50m0-50l-44 50M346 224h40m-40 22h40',
      '#F4F4EC',
      6,
    ),
    drawRect(880, 790, 130, 30, '#912338', 6),
  ]);
}
