import { cycle } from '../demo';

const OUTSIDES = [
  { siding: '#f6f3ec', trim: '#2f3237', roof: '#3a3e45' },
  { siding: '#5b7690', trim: '#fbfaf6', roof: '#41464f' },
  { siding: '#ecdcc0', trim: '#fffaf0', roof: '#a8553a' },
  { siding: '#93a58c', trim: '#fbf7ec', roof: '#55493f' },
  { siding: '#484d55', trim: '#efe9de', roof: '#282b30' },
];
const ACCENTS = ['#1f6f6b', '#b4553c', '#2c4a73', '#6b7f4f'];
const INSIDES = [
  { wall: '#f1ece3', wood: '#c79f70' },
  { wall: '#e4e9e6', wood: '#a97c52' },
  { wall: '#ebe9e8', wood: '#d3b48b' },
];

export type Home = ReturnType<typeof homeOf>;

/** The colours that one listing's pictures share. */
export const homeOf = (seed: number) => ({
  seed,
  ...cycle(OUTSIDES, seed),
  ...cycle(INSIDES, seed),
  accent: cycle(ACCENTS, seed),
});
