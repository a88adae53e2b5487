import { box, fade, glow, line, oval, placed, shadow, shape, times, words } from './drawing';
import type { Home } from './homes';
import { foliage } from './outside';

const IRON = '#2b2b2e';
const BRASS = '#c9a25a';

const room = ({ wall, wood }: Home) => [
  box(0, 0, 1500, 1000, fade('#ffffff', '#d8d2c8')),
  shape('M0 0L170 130H1330L1500 0V1000H0', wall),
  shape('M0 0L170 130V700L0 840', '#00000016'),
  shape('M1500 0L1330 130V700L1500 840', '#0000000c'),
  box(170, 130, 1160, 570, fade('#ffffff30', '#00000010')),
  shape('M170 700H1330L1500 840V1000H0V840', wood),
  times(21, (index) => line(`M${170 + index * 58} 701L${index * 94.4 - 194} 1000`, '#00000018', 2)),
  line('M0 832L170 693H1330L1500 832', '#fbfaf7', 14),
  oval(520, 850, 620, 150, glow('#fff6dc70')),
  [420, 750, 1080].map((x) => oval(x, 62, 24, 7, '#fff7d6')),
];

const view = (x: number, y: number, width: number, height: number) => [
  oval(x + width / 2, y + height / 2, width, height, glow('#ffffffa0')),
  `<svg x="${x}" y="${y}" width="${width}" height="${height}">`,
  box(0, 0, width, height, fade('#8cc4f0', '#eef8fd')),
  times(3, (index) => foliage((index * width) / 2, height * (0.95 - index * 0.08), height / 3)),
  box(0, 0, width, height, '#ffffff30'),
  '</svg>',
  line(
    `M${x} ${y}h${width}v${height}H${x}Zm${width / 2} 0v${height}M${x} ${y + height / 3}h${width}`,
    IRON,
    7,
  ),
];

const plant = (x: number, y: number, scale: number) =>
  placed(
    `translate(${x} ${y}) scale(${scale})`,
    shadow(0, 0, 90),
    times(9, (index) =>
      placed(
        `rotate(${index * 12 - 48} 0 -70)`,
        line('M0 -70v-90', '#3d7340', 3),
        oval(0, -190 - (index % 3) * 34, 17, 56, index % 2 ? '#3d7340' : '#5c9650'),
      ),
    ),
    shape('M-46 -86h92l-12 86h-68', fade('#f7f3ec', '#cfc6b8')),
  );

const painting = ({ accent, wood }: Home, x: number, y: number) =>
  placed(
    `translate(${x} ${y})`,
    box(-8, -8, 356, 186, wood),
    box(0, 0, 340, 170, '#faf5ea'),
    oval(250, 56, 28, 28, '#e8b45c'),
    shape('M0 170V120Q90 30 190 120T340 110V170', `${accent}90`),
    shape('M0 170Q170 80 340 150V170', accent),
  );

const lamp = (x: number, y: number, height: number) => [
  oval(x, y - height - 20, 150, 150, glow('#ffe9b0c0')),
  line(`M${x - 20} ${y}h40m-20 0v${-height}`, BRASS, 6),
  shape(`M${x - 46} ${y - height}l16 -66h60l16 66`, '#fffaf0'),
];

const rug = [
  shape('M370 760H1190L1370 965H190', '#efe8db'),
  line('M392 774H1168L1316 948H244Z', '#c9bca5', 4),
];

export const livingRoom = (home: Home) => [
  room(home),
  view(240, 200, 290, 440),
  [200, 520].map((x) =>
    times(4, (fold) => box(x + fold * 14, 170, 15, 520, fold % 2 ? '#e6dfd3' : '#f8f4ec', 6)),
  ),
  painting(home, 730, 260),
  rug,
  lamp(1260, 740, 300),
  shadow(900, 790, 420),
  box(630, 540, 540, 200, '#d5cec2', 28),
  times(3, (seat) => [
    box(650 + seat * 168, 525, 164, 150, fade('#f3eee5', '#d9d2c5'), 24),
    box(646 + seat * 170, 660, 168, 64, fade('#faf6ef', '#ddd6ca'), 18),
  ]),
  box(610, 718, 580, 56, '#cbc3b5', 12),
  [592, 1148].map((x) => box(x, 610, 60, 164, fade('#eee8de', '#c9c1b3'), 22)),
  placed('rotate(-9 720 620)', box(668, 570, 108, 100, home.accent, 18)),
  placed('rotate(8 1080 620)', box(1026, 570, 108, 100, '#d9a85b', 18)),
  shadow(820, 905, 240),
  line('M700 820l-20 80M940 820l20 80M820 830v84', IRON, 7),
  oval(820, 818, 190, 36, '#6e4f35'),
  oval(820, 808, 190, 34, '#96704c'),
  box(730, 788, 96, 16, home.accent, 2),
  plant(890, 812, 0.3),
  plant(190, 860, 1.3),
];

export const kitchen = (home: Home) => [
  room(home),
  box(170, 380, 1160, 170, '#f7f7f4'),
  times(6, (row) => line(`M172 ${400 + row * 26}H1328`, '#00000012', 2)),
  view(600, 220, 300, 280),
  [200, 320, 440, 945, 1065, 1185].map((x) => [
    box(x, 170, 116, 220, '#fdfcf9'),
    line(`M${x + 14} 184h88v192h-88Z`, '#00000014', 3),
    box(x + 100, 330, 5, 40, BRASS),
    box(x, 390, 120, 70, fade('#ffe3a070', '#ffe3a000')),
  ]),
  box(170, 550, 1160, 170, '#e4e0d8'),
  times(10, (index) => [
    box(174 + index * 115.5, 560, 111, 148, '#fdfcf9'),
    box(210 + index * 115.5, 578, 40, 5, BRASS),
  ]),
  box(166, 538, 1168, 16, '#4a4a4f'),
  line('M750 536v-64q0 -30 26 -30t26 30', BRASS, 7),
  plant(290, 538, 0.36),
  times(3, (index) => box(1090 + index * 48, 478 + index * 12, 38, 60 - index * 12, home.wood, 6)),
  shadow(750, 900, 560),
  box(370, 676, 760, 214, home.accent),
  box(370, 676, 760, 70, fade('#00000060', '#00000000')),
  shape('M420 618H1080L1160 664H340', '#ffffff'),
  box(340, 664, 820, 22, '#e9e6e0'),
  times(4, (index) => oval(846 + index * 22, 608 - (index % 2) * 8, 15, 14, '#f2c230')),
  shape('M815 612h130q-12 36 -65 36t-65 -36', '#96704c'),
  [520, 750, 980].map((x) => [
    shadow(x, 958, 90),
    line(`M${x - 36} 790l-16 164M${x + 36} 790l16 164M${x - 45} 895h90`, IRON, 7),
    box(x - 60, 762, 120, 32, fade('#c08a55', '#8f5f35'), 15),
  ]),
  [540, 960].map((x) => [
    line(`M${x} 40v230`, IRON, 3),
    oval(x, 340, 130, 110, glow('#ffe9b0d0')),
    shape(`M${x - 62} 330a62 66 0 0 1 124 0`, IRON),
  ]),
];

export const bedroom = (home: Home) => [
  room(home),
  box(450, 130, 600, 560, `${home.accent}55`),
  times(11, (index) => line(`M${500 + index * 50} 132V688`, '#00000012', 3)),
  [225, 1105].map((x) => view(x, 210, 170, 290)),
  painting(home, 580, 205),
  rug,
  [350, 1020].map((x) => [
    shadow(x + 65, 748, 110),
    box(x, 630, 130, 112, '#96704c', 6),
    line(`M${x + 4} 686h122M${x + 55} 658h20m-20 56h20`, '#4f3822', 3),
    lamp(x + 65, 627, 70),
  ]),
  shadow(750, 925, 500),
  box(505, 440, 490, 240, fade('#cdbfab', '#a3947e'), 26),
  [545, 760].map((x) => box(x, 545, 195, 110, fade('#ffffff', '#e4e0d9'), 30)),
  shape('M515 640H985L1090 800V905q0 14 -16 14H426q-16 0 -16 -14V800', fade('#ffffff', '#dcd7ce')),
  box(665, 590, 170, 76, '#d9a85b', 22),
  shape('M450 736H1050L1094 800V880H406V800', home.accent),
  box(406, 800, 688, 80, fade('#00000018', '#00000040')),
  plant(1350, 870, 1.15),
];

// prettier-ignore
const ROOMS = [
  ['Primary bedroom', 160, 150, 340, 330], ['Bath', 500, 150, 180, 210], ['Kitchen', 680, 150, 360, 280],
  ['Dining', 1040, 150, 300, 280], ['Bedroom', 160, 480, 340, 320], ['Garage', 1040, 430, 300, 370],
] as const;
const PIXELS_A_FOOT = 22;

const door = (x: number, y: number, turn: number) =>
  placed(
    `translate(${x} ${y}) rotate(${turn})`,
    box(0, -9, 64, 18, '#ffffff'),
    line('M0 0v-64a64 64 0 0 1 64 64', '#77777c', 2),
  );

export const floorPlan = ({ accent }: Home) => [
  box(0, 0, 1500, 1000, '#ffffff'),
  ROOMS.map(([name, x, y, width, depth]) => [
    box(x, y, width, depth, `${accent}14`),
    line(`M${x} ${y}h${width}v${depth}H${x}Z`, IRON, 7),
    words(x + width / 2, y + depth / 2 - 10, name, 28, IRON),
    words(
      x + width / 2,
      y + depth / 2 + 24,
      [width, depth].map((side) => `${Math.round(side / PIXELS_A_FOOT)}′`).join(' × '),
      22,
      '#66666b',
    ),
  ]),
  words(770, 610, 'Living room', 28, IRON),
  line('M160 150H1340V800H160Z', IRON, 14),
  [box(760, 424, 210, 12, '#ffffff'), box(1034, 220, 12, 150, '#ffffff')],
  [
    door(500, 455, -90),
    door(500, 580, -90),
    door(596, 360, 0),
    door(880, 800, 0),
    door(1040, 470, 90),
  ],
  [260, 790, 1120].map((x) => box(x, 146, 140, 8, '#bfe0f5')),
  [260, 600].map((x) => box(x, 796, 140, 8, '#bfe0f5')),
  words(750, 890, 'Main floor · measurements are approximate', 24, '#66666b'),
];
