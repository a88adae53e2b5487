import { box, line, oval, render } from './drawing';

// prettier-ignore
const CROWN = [[128, 88, 44], [84, 108, 36], [172, 108, 36], [58, 132, 24], [198, 132, 24], [104, 128, 28], [152, 128, 28]] as const;

/** A live oak. */
export const drawLogo = (color: string) =>
  render(
    [
      box(0, 0, 256, 256, color, 56),
      CROWN.map(([x, y, size]) => oval(x, y, size, size, '#ffffff')),
      line('M128 156V104M128 152q-6 -24 -36 -32M128 152q6 -24 36 -32', color, 8),
      line('M128 200v-36', '#ffffff', 16),
      line('M84 206h88', '#ffffff', 8),
    ],
    512,
    { width: 256, height: 256 },
  )
    .png()
    .toBuffer();
