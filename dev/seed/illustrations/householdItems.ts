import { INK, METAL, PAPER, SHADE, type ItemDrawing } from './items';
import { drawEllipse, drawRect, drawShape, drawStroke } from './svg';

export const drawDeskLamp: ItemDrawing = ({ main }) => [
  drawShape('M675 405L850 290L1080 740H660Z', '#FFF6CF99'),
  drawStroke('M470 700L370 430L660 215', INK, 18),
  drawEllipse(370, 430, 26, 26, main),
  drawShape('M340 742Q350 680 470 680T600 742Z', main),
  drawEllipse(762, 345, 46, 46, PAPER),
  drawShape('M630 200L700 155L738 208Q835 205 875 280L655 425Q610 340 665 255Z', main),
];

export const drawChair: ItemDrawing = ({ main }) => [
  drawStroke('M600 400V670', METAL, 30),
  drawStroke(
    'M440 705L600 660L760 705M600 660V715M440 520L415 420H455M760 520L785 420H745',
    INK,
    20,
  ),
  ...[440, 600, 760].map((x) => drawEllipse(x, 728, 22, 22, INK)),
  drawRect(465, 140, 270, 310, main, 70),
  drawStroke('M515 240H685M515 330H685', SHADE, 8),
  drawRect(425, 490, 350, 80, main, 40),
];

export const drawJacket: ItemDrawing = ({ main, accent }) => [
  drawStroke('M600 190V150C650 135 635 80 598 85Q575 90 572 110', INK, 9),
  drawShape(
    'M520 190L400 235Q350 260 335 350L290 630L385 648L440 400V680H760V400L815 648L910 630L865 350Q850 260 800 235L680 190Z',
    main,
  ),
  drawShape('M525 180H675L600 285Z', INK),
  drawShape('M525 175L600 285L530 315L480 215ZM675 175L600 285L670 315L720 215Z', accent),
  drawStroke('M600 290V676M444 635H756M300 592L390 610M900 592L810 610', SHADE, 9),
  ...[470, 645].map((x) => drawRect(x, 360, 85, 90, SHADE, 12)),
  ...[350, 430, 510, 590].map((y) => drawEllipse(600, y, 11, 11, PAPER)),
];

export const drawMokaPot: ItemDrawing = ({ main }) => [
  drawStroke('M730 295H820Q850 300 845 340L830 450', INK, 34),
  drawEllipse(600, 190, 26, 28, INK),
  drawShape('M460 272L600 205L740 272Z', METAL),
  drawShape('M395 270H745L700 500H500L465 345Z', main),
  drawShape('M500 530H700L755 742H445Z', METAL),
  drawShape('M650 270H745L700 500V530L755 742H660L635 530V500Z', SHADE),
  drawRect(492, 492, 216, 44, '#8B9099', 8),
  drawStroke('M395 230C350 190 420 160 380 110', PAPER, 12),
];

export const drawGuitar: ItemDrawing = ({ main }) => [
  drawEllipse(600, 620, 160, 125, '#C98A4B'),
  drawEllipse(600, 455, 120, 100, '#C98A4B'),
  drawEllipse(600, 510, 56, 56, main),
  drawEllipse(600, 510, 44, 44, INK),
  drawRect(576, 150, 48, 320, '#5A3B28'),
  drawRect(564, 75, 72, 100, '#8A5A36', 16),
  drawStroke('M548 100h8m88 0h8M548 125h8m88 0h8M548 150h8m88 0h8', INK, 13),
  drawRect(540, 630, 120, 26, '#5A3B28', 8),
  drawStroke('M585 120V640M595 100V640M605 100V640M615 120V640', PAPER, 2),
];
