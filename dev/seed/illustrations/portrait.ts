import { createSvg, drawEllipse, drawRect, drawShape, drawStroke, pickVariant } from './svg';

export function drawPortrait(variant: number): string {
  const skin = pickVariant(['#F1C7A5', '#E5B08A', '#C68B62', '#9A6543'], variant);
  const hair = pickVariant(['#2B1D18', '#6A3B22', '#1C1A1F', '#3A2A20', '#B0763A'], variant);
  return createSvg(400, 400, [
    drawRect(
      0,
      0,
      400,
      400,
      pickVariant(['#CFE0D6', '#F3D9B8', '#D5DCEF', '#EBD0DA', '#DDD6EE'], variant),
    ),
    drawRect(98, 70, 204, variant % 3 === 1 ? 250 : 140, hair, 95),
    drawEllipse(
      200,
      420,
      150,
      120,
      pickVariant(['#912338', '#2F5D62', '#35477D', '#C7792F'], variant),
    ),
    drawRect(172, 250, 56, 80, skin, 26),
    drawEllipse(200, 190, 82, 94, skin),
    drawShape('M112 180Q110 78 205 82Q295 84 288 180Q250 150 228 118Q180 165 112 180Z', hair),
    drawEllipse(168, 198, 7, 9, '#2B1D18'),
    drawEllipse(232, 198, 7, 9, '#2B1D18'),
    drawStroke('M176 238Q200 258 224 238', '#7A3B2E', 6),
  ]);
}
