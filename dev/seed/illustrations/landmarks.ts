import { createSvg, drawEllipse, drawRect, drawShape, drawStroke, translateShapes } from './svg';

export function repeatShapes(count: number, drawAtIndex: (index: number) => string): string[] {
  return Array.from({ length: count }, (_, index) => drawAtIndex(index));
}

function drawScene(skyTop: string, skyBottom: string, shapes: string[]): string {
  const stops = `<stop stop-color="${skyTop}"/><stop offset="0.75" stop-color="${skyBottom}"/>`;
  const gradient = `<linearGradient id="sky" x2="0" y2="1">${stops}</linearGradient>`;
  return createSvg(1200, 900, [gradient, drawRect(0, 0, 1200, 900, 'url(#sky)', 0), ...shapes]);
}

function drawArch(x: number, baseY: number, width: number, height: number, fill: string) {
  return drawShape(`M${x} ${baseY}v${width / 2 - height}a1 1 0 0 1 ${width} 0V${baseY}z`, fill);
}

function drawCloud(x: number, y: number) {
  return translateShapes(x, y, [
    drawRect(-110, 0, 240, 48, '#FFFFFF', 24),
    drawEllipse(-24, 4, 54, 42, '#FFFFFF'),
    drawEllipse(46, 10, 42, 32, '#FFFFFF'),
  ]);
}

function drawStonePine(x: number, y: number, crown: string) {
  return translateShapes(x, y, [
    drawStroke('M0 0Q14-180 0-360M6-240L-70-350M7-220L84-350', '#4B3229', 18),
    drawEllipse(-80, -370, 110, 46, crown),
    drawEllipse(84, -372, 112, 48, crown),
    drawEllipse(0, -408, 130, 56, crown),
  ]);
}

function drawDome(x: number, y: number, radius: number, fill: string) {
  return translateShapes(x, y, [
    drawArch(-radius, 0, 2 * radius, 2.2 * radius, fill),
    drawArch(-radius / 7, 0, (2 * radius) / 7, 2.6 * radius, fill),
    drawRect(-1.12 * radius, -radius, 2.24 * radius, radius, fill),
    drawStroke(`M0 0V${-2.85 * radius}`, fill, 5),
  ]);
}

export function drawRomeSkyline(): string {
  return drawScene('#7B5AA6', '#FFB871', [
    drawEllipse(430, 520, 120, 120, '#FFE7A8'),
    drawDome(760, 680, 125, '#A85F72'),
    ...repeatShapes(12, (index) =>
      drawRect(index * 100, 590 + ((index * 37) % 60), 104, 300, '#A85F72'),
    ),
    drawDome(240, 760, 70, '#6F3D5C'),
    ...repeatShapes(9, (index) =>
      drawRect(index * 140, 690 + ((index * 53) % 70), 144, 240, '#6F3D5C'),
    ),
    ...repeatShapes(20, (index) => drawRect(20 + index * 60, 810, 26, 90, '#382440', 12)),
    drawRect(0, 790, 1200, 30, '#382440'),
    drawStonePine(1090, 800, '#382440'),
    drawStroke('M210 220q20-20 40 0q20-20 40 0M330 160q14-14 28 0q14-14 28 0', '#382440', 5),
  ]);
}

export function drawColosseum(): string {
  const drawArcade = (count: number, baseY: number) =>
    repeatShapes(count, (index) => drawArch(186 + index * 86, baseY, 52, 96, '#FFD27A'));
  return drawScene('#141C45', '#4A4383', [
    ...repeatShapes(30, (index) =>
      drawEllipse((index * 317) % 1200, (index * index * 23) % 340, 3, 3, '#FFFFFF'),
    ),
    drawEllipse(990, 170, 62, 62, '#FFF4D1'),
    drawShape('M160 780V290Q400 240 620 256L720 400H900L940 490L1040 510V780z', '#B9814F'),
    ...repeatShapes(5, (index) => drawRect(200 + index * 86, 310, 24, 34, '#6B4630')),
    ...drawArcade(6, 490),
    ...drawArcade(10, 630),
    ...drawArcade(10, 770),
    drawStroke('M160 372H696M160 506H1036M160 646H1040', '#8E5E3A', 12),
    drawRect(0, 770, 1200, 130, '#25233F', 0),
    drawEllipse(600, 800, 470, 18, '#FFD27A33'),
  ]);
}

export function drawAbbey(): string {
  const drawWindows = (y: number) =>
    repeatShapes(13, (index) => drawRect(392 + index * 38, y, 14, 22, '#7B7568'));
  return drawScene('#6DB6EA', '#E6F4F8', [
    drawCloud(200, 150),
    drawCloud(1020, 90),
    drawShape('M0 520L170 380L360 520L980 420L1100 350L1200 440V900H0z', '#A5C2D6'),
    drawDome(640, 300, 46, '#7FA79B'),
    drawRect(730, 180, 44, 120, '#EFE5CE'),
    drawShape('M722 182l30-34l30 34z', '#B65F3F'),
    drawRect(370, 290, 514, 190, '#FBF4E2'),
    drawShape('M354 296l34-34h478l34 34z', '#B65F3F'),
    ...[320, 366, 412].flatMap(drawWindows),
    drawShape('M0 760Q200 640 330 470Q620 440 920 470Q1040 640 1200 700V900H0z', '#6E9F5B'),
    drawStroke('M640 474Q900 540 560 580T700 690T420 830', '#EADDB8', 16),
    drawShape('M0 800Q300 740 620 830T1200 790V900H0z', '#477A47'),
    ...repeatShapes(5, (index) =>
      drawEllipse(900 + index * 62, 770 - index * 10, 22, 96, '#2C5638'),
    ),
  ]);
}

export function drawCampus(): string {
  const colors = ['#912338', '#2F6690', '#E9A23B', '#3F7D58'];
  return drawScene('#5FAEE6', '#DCF0FA', [
    drawCloud(640, 90),
    drawRect(80, 370, 1040, 320, '#D9A679'),
    ...[410, 500, 590].flatMap((y) =>
      repeatShapes(14, (index) => drawRect(112 + index * 72, y, 38, 56, '#5C6B7A')),
    ),
    drawRect(380, 230, 440, 460, '#F5EEDD'),
    ...repeatShapes(5, (index) => drawRect(420 + index * 78, 330, 48, 360, '#4A4A55')),
    drawRect(0, 690, 1200, 210, '#8DBB6B', 0),
    drawShape('M380 690H820L1020 900H180z', '#E8DEC8'),
    drawShape('M520 750H680L730 860H470z', '#7CC3DE'),
    drawStonePine(110, 740, '#39694A'),
    drawStonePine(1100, 720, '#467A52'),
    ...colors.map((color, index) =>
      translateShapes(340 + index * 56 + Math.floor(index / 2) * 350, 770 + (index % 2) * 14, [
        drawStroke('M-8 40V84M8 40V84', '#2E3140', 11),
        drawRect(-18, -10, 36, 58, color, 14),
        drawEllipse(0, -26, 14, 15, '#C58B62'),
      ]),
    ),
  ]);
}

export function drawBeach(): string {
  return drawScene('#66C2EE', '#FFF3D6', [
    drawEllipse(980, 170, 76, 76, '#FFF0A8'),
    drawCloud(330, 130),
    drawShape('M0 430V300Q160 260 380 430z', '#6E9F7B'),
    drawRect(0, 420, 1200, 300, '#2AA3BF', 0),
    drawShape('M760 470V340L840 470zM730 484H860L836 508H752z', '#FFFFFF'),
    drawShape('M0 620Q300 570 600 630T1200 610V900H0z', '#FFFFFF'),
    drawShape('M0 650Q300 600 600 660T1200 640V900H0z', '#F3D9A4'),
    ...['#E4572E', '#F3A712', '#912338'].map((color, index) =>
      translateShapes(230 + index * 370, 800 + (index % 2) * 40, [
        drawEllipse(30, 6, 130, 20, '#DDBE84'),
        drawStroke('M0 0V-200', '#FFFFFF', 9),
        drawShape('M-140-170Q0-330 140-170z', color),
        drawShape('M-46-170Q0-330 46-170z', '#FFFFFF'),
      ]),
    ),
  ]);
}
