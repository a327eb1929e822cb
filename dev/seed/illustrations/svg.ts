/** Picks by `variant`, so that the same seed always draws the same picture. */
export function pickVariant<Option>(options: readonly [Option, ...Option[]], variant: number) {
  return options[variant % options.length] ?? options[0];
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 4,
) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number, fill: string) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawShape(pathData: string, fill: string) {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function drawStroke(pathData: string, color: string, width: number) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function translateShapes(x: number, y: number, shapes: string[]) {
  return `<g transform="translate(${x} ${y})">${shapes.join('')}</g>`;
}

export function createSvg(width: number, height: number, shapes: string[], isMirrored = false) {
  const transform = isMirrored ? `translate(${width} 0) scale(-1 1)` : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><g transform="${transform}">${shapes.join('')}</g></svg>`;
}
