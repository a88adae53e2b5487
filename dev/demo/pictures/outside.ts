import { box, fade, glow, line, oval, placed, scatter, shadow, shape, times } from './drawing';
import type { Home } from './homes';

const LEAVES = ['#2c5a34', '#3d7340', '#568f4a', '#78a957'];

/** Clumps of leaves, lighter towards the top. */
export const foliage = (x: number, y: number, size: number) =>
  LEAVES.map((color, layer) =>
    times(16, (index) => {
      const seed = x + y + layer * 31 + index;
      const reach = size * (0.95 - layer * 0.13) * Math.sqrt(scatter(seed));
      const clump = size * (0.36 - layer * 0.07);
      const [across, down] = [Math.cos(index * 2.4) * reach, Math.sin(index * 2.4) * reach * 0.68];
      return oval(
        x + across - layer * size * 0.04,
        y + down - layer * size * 0.07,
        clump,
        clump * 0.82,
        color,
      );
    }),
  );

const tree = (x: number, ground: number, size: number) => [
  shadow(x, ground, size * 1.3),
  line(
    `M${x} ${ground - 8}q8 ${-size * 0.8} -34 ${-size * 1.6}M${x} ${ground - size * 0.7}l50 ${-size}`,
    '#55402f',
    size / 8,
  ),
  foliage(x, ground - size * 1.9, size),
];

const cloud = (x: number, y: number, color: string) =>
  times(5, (index) => oval(x + index * 70, y - scatter(x + index) * 36, 150, 44, glow(color)));

// prettier-ignore
const WINDOWS = [[385, 545, 110, 130], [525, 545, 110, 130], [765, 365, 80, 105], [865, 365, 80, 105], [860, 550, 110, 125]] as const;

const windows = ({ trim }: Home, glass: string) =>
  WINDOWS.map(([x, y, width, height]) => [
    box(x - 7, y - 7, width + 14, height + 16, trim),
    box(x, y, width, height, glass),
    line(`M${x + width / 2} ${y}v${height}M${x} ${y + height * 0.4}h${width}`, trim, 4),
  ]);

const house = (home: Home) => [
  shape('M1020 730H1240L1560 1000H1060', fade('#d9d5cc', '#b9b5ad')),
  times(5, (step) =>
    shape(
      `M${738 - step * 26} ${748 + step * 52}h${96 + step * 20}l-4 38h${-112 - step * 20}`,
      '#ddd8cd',
    ),
  ),
  shadow(800, 735, 600),
  box(430, 330, 54, 110, '#9a8b7c'),
  box(340, 500, 920, 232, home.siding),
  shape('M305 505L390 390H1200L1295 505', home.roof),
  times(6, (row) =>
    line(`M${382 - row * 13} ${404 + row * 17}H${1208 + row * 14}`, '#ffffff14', 2),
  ),
  box(340, 505, 920, 46, fade('#00000055', '#00000000')),
  shape('M1005 390l46 20V732h-46', '#00000028'),
  shape('M700 732V345L853 215L1006 345V732', home.siding),
  times(11, (index) =>
    line(`M${718 + index * 27} 730V${225 + Math.abs(index - 5) * 23}`, '#00000016', 3),
  ),
  line('M690 366L853 228L1016 366', home.trim, 14),
  line('M680 356L853 208L1026 356', home.roof, 17),
  windows(home, fade('#b9dcf2', '#3f5f78')),
  box(738, 556, 94, 176, home.trim),
  box(746, 564, 78, 168, home.accent),
  box(760, 580, 50, 56, '#cfe3ee'),
  oval(813, 660, 4, 4, '#e8c770'),
  shape('M690 530l22 -36H994l22 36', home.roof),
  box(1042, 570, 196, 162, home.trim),
  box(1050, 578, 180, 154, home.wood),
  times(3, (row) => line(`M1052 ${616 + row * 38}h176`, '#00000030', 2)),
  [360, 440, 520, 600, 672, 890, 965].map((x) => foliage(x, 718, 40)),
  times(46, (index) =>
    oval(335 + index * 8, 728 + scatter(index) * 22, 5, 4, index % 3 ? '#f4a6b8' : '#fff6ea'),
  ),
];

const garden = (home: Home) => [
  times(9, (index) => foliage(index * 190, 610 - scatter(index + home.seed) * 60, 135)),
  box(0, 400, 1500, 300, fade('#dcecf200', '#dcecf266')),
  box(0, 690, 1500, 310, fade('#8dbb5a', '#41803a')),
  times(5, (index) =>
    shape(`M${index * 240 - 60} 730h120L${index * 400 - 480} 1000h-200`, '#ffffff10'),
  ),
  house(home),
  tree(130, 830, 200 + scatter(home.seed) * 40),
  tree(1420, 760, 150),
];

export const exterior = (home: Home) => [
  box(0, 0, 1500, 700, fade('#3f8fdc', '#d9eefb')),
  times(3, (index) =>
    cloud(
      index * 520 + scatter(home.seed) * 200,
      100 + scatter(home.seed + index) * 160,
      '#ffffffe0',
    ),
  ),
  garden(home),
];

export const twilight = (home: Home) => [
  box(0, 0, 1500, 302, fade('#2b3f9e', '#d07cc4')),
  box(0, 300, 1500, 400, fade('#d07cc4', '#ffe060')),
  times(3, (index) => cloud(index * 520, 190 + index * 60, '#ffb08ad0')),
  garden(home),
  box(0, 0, 1500, 1000, fade('#14183a20', '#0c1030c0')),
  WINDOWS.map(([x, y, width, height]) =>
    oval(x + width / 2, y + height / 2, width * 1.4, height * 1.2, glow('#ffc46b90')),
  ),
  windows({ ...home, trim: '#3a3038' }, fade('#fff1bd', '#ffad49')),
  box(760, 580, 50, 56, '#ffe09a'),
  [720, 1026, 1250].map((x) => [
    oval(x, 600, 60, 90, glow('#ffd68ad0')),
    box(x - 5, 580, 10, 20, '#fff6d8', 3),
  ]),
  oval(700, 790, 480, 80, glow('#ffc46b55')),
  times(4, (step) => oval(700 - step * 34, 780 + step * 60, 44, 20, glow('#ffe2a0e0'))),
];

const pool = (path: string) => [
  line(`${path}Z`, '#f6f1e6', 16),
  shape(path, fade('#6fd6e6', '#1687bd')),
];

export const backyard = (home: Home) => [
  box(0, 0, 1500, 600, fade('#4b9be3', '#e3f3fc')),
  cloud(800, 150, '#ffffffe0'),
  times(8, (index) => foliage(index * 215, 430 - scatter(index) * 70, 150)),
  box(0, 490, 1500, 130, home.wood),
  times(60, (index) => line(`M${index * 25} 492v128`, '#00000022', 2)),
  box(0, 610, 1500, 390, fade('#e9e1d2', '#d2c6b1')),
  box(0, 330, 680, 300, home.siding),
  shape('M0 220H620L740 340H0', home.roof),
  box(0, 340, 680, 50, fade('#00000055', '#00000000')),
  box(70, 400, 540, 230, home.trim),
  times(4, (index) => box(80 + index * 132, 410, 124, 214, fade('#c5e3f5', '#4a6c85'))),
  pool('M330 710H1170L1400 950H120'),
  times(30, (index) =>
    line(`M${330 + scatter(index) * 780} ${730 + index * 7}q20 -7 40 0t40 0`, '#ffffff55', 2),
  ),
  [880, 1160].map((x) => [
    shadow(x + 90, 672, 130),
    line(`M${x} 640h130l50 -52`, '#ffffff', 16),
    line(`M${x + 8} 668v-16h130v16`, home.wood, 7),
  ]),
  line('M1100 668V420', '#55402f', 7),
  shape('M930 470Q1100 340 1270 470', home.accent),
];

const roofFromAbove = (x: number, y: number, width: number, depth: number, color: string) => [
  box(x + 18, y + 20, width, depth, '#00000040'),
  box(x, y, width, depth, color),
  shape(`M${x} ${y}h${width}l${-depth / 2} ${depth / 2}H${x + depth / 2}`, '#ffffff30'),
  shape(`M${x} ${y + depth}h${width}l${-depth / 2} ${-depth / 2}H${x + depth / 2}`, '#00000030'),
];

export const aerial = (home: Home) => [
  box(0, 0, 1500, 1000, fade('#76a552', '#5e9247')),
  placed(
    'rotate(-12 750 500)',
    box(400, 70, 700, 700, '#8cbd5e'),
    times(7, (index) => box(400 + index * 100, 70, 50, 700, '#ffffff12')),
    box(-200, 770, 1900, 200, '#d5d1c8'),
    box(-200, 795, 1900, 150, '#595d63'),
    times(14, (index) => box(index * 130 - 150, 867, 66, 6, '#efd37a')),
    [130, 890, 1330].map((x) => box(x, 540, 120, 256, '#d5d1c8')),
    box(925, 650, 50, 104, home.accent, 16),
    box(931, 674, 38, 52, '#23303a', 8),
    box(520, 150, 400, 220, '#e2d8c5'),
    pool('M570 185h290v115H570'),
    roofFromAbove(470, 360, 560, 220, home.roof),
    placed('rotate(90 720 520)', roofFromAbove(600, 435, 270, 170, home.roof)),
    roofFromAbove(-90, 370, 360, 220, '#8a7566'),
    roofFromAbove(1230, 350, 380, 230, '#77808a'),
    line('M400 70h700v700H400Z', '#ffffffd0', 5),
    times(12, (index) => foliage(index * 150 - 80, scatter(index + home.seed) * 110 - 70, 95)),
    [
      foliage(490, 690, 70),
      foliage(1010, 220, 75),
      foliage(250, 220, 110),
      foliage(1290, 200, 100),
    ],
    times(9, (index) => foliage(index * 190 - 100, 1070, 110)),
  ),
];
