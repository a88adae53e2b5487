import sharp from 'sharp';

/** SVG elements, back to front, on a sheet of 1500 by 1000. */
export type Drawing = string | false | Drawing[];

export const box = (x: number, y: number, width: number, height: number, fill: string, round = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;

export const oval = (x: number, y: number, across: number, down: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

export const shape = (path: string, fill: string) => `<path d="${path}Z" fill="${fill}"/>`;

export const line = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="square"/>`;

export const words = (x: number, y: number, text: string, size: number, fill: string) =>
  `<text x="${x}" y="${y}" font-family="sans-serif" font-size="${size}" text-anchor="middle" fill="${fill}">${text}</text>`;

export const placed = (transform: string, ...parts: Drawing[]) => [
  `<g transform="${transform}">`,
  parts,
  '</g>',
];

export const times = (count: number, draw: (index: number) => Drawing) =>
  Array.from({ length: count }, (_, index) => draw(index));

/** A number from 0 to 1 that looks random, and is the same for the same seed. */
export const scatter = (seed: number) => Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;

// A gradient's id spells out its colours, and `render` defines the ones that it finds.
export const fade = (top: string, bottom: string) =>
  `url(#linear-${top.slice(1)}-${bottom.slice(1)})`;
export const glow = (color: string) => `url(#radial-${color.slice(1)}-${color.slice(1, 7)}00)`;

export const shadow = (x: number, y: number, across: number) =>
  oval(x, y, across, across / 7, glow('#00000070'));

const flatten = (drawing: Drawing): string =>
  Array.isArray(drawing) ? drawing.map(flatten).join('') : drawing || '';

export function render(drawing: Drawing, width: number, sheet = { width: 1500, height: 1000 }) {
  const body = flatten(drawing);
  const gradients = [...new Set(body.match(/(linear|radial)-\w+-\w+/g))].map((id) => {
    const [kind, from, to] = id.split('-');
    return `<${kind}Gradient id="${id}" x2="0" y2="1"><stop stop-color="#${from}"/><stop offset="1" stop-color="#${to}"/></${kind}Gradient>`;
  });
  const size = `width="${width}" height="${(width * sheet.height) / sheet.width}"`;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${sheet.width} ${sheet.height}">${gradients.join('')}${body}</svg>`,
    ),
  );
}
