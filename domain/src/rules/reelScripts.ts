import type { ReelShot, ReelWording, ShotDraft } from '../schemas/reelScript.schema';
import { fairHousingFlags } from './fairHousing';

export const SHOT_TYPES = [
  'Wide',
  'Close-up',
  'Push in',
  'Pull back',
  'Pan',
  'Tilt',
  'Orbit',
  'Walk-through',
  'Reveal',
  'Drone',
  'Agent on camera',
];

export const runningTime = (shots: Pick<ShotDraft, 'seconds'>[]) =>
  shots.reduce((total, { seconds }) => total + (seconds || 0), 0);

/**
 * Stretches or squeezes shots to whole seconds that add up to `length`. Each keeps one second and
 * shares the rest in proportion, so shots that already add up stay as they are. There must be no
 * more shots than seconds.
 */
export function fitShots<Shot extends Pick<ShotDraft, 'seconds'>>(shots: Shot[], length: number) {
  const claimOf = ({ seconds }: Shot) => Math.max((seconds || 0) - 1, 0.001);
  const allClaims = shots.reduce((total, shot) => total + claimOf(shot), 0);
  const shareOf = (claim: number) => Math.round((claim / allClaims) * (length - shots.length));

  let claimed = 0;
  return shots.map((shot) => {
    const givenOut = shareOf(claimed);
    claimed += claimOf(shot);
    return { ...shot, seconds: 1 + shareOf(claimed) - givenOut };
  });
}

export const numberShots = (shots: ShotDraft[]): ReelShot[] =>
  shots.map((shot, index) => ({ ...shot, n: index + 1 }));

export function reelFlags({ hook, shots }: ReelWording) {
  const lines = [hook, ...shots.flatMap(({ shotType, subject }) => [shotType, subject])];
  return [...new Set(lines.flatMap(fairHousingFlags))];
}

export const reelAsText = ({ hook, shots }: ReelWording) =>
  [
    `Hook: ${hook}`,
    '',
    ...numberShots(shots).map(
      ({ n, shotType, seconds, subject }) => `${n}. ${shotType} (${seconds} s): ${subject}`,
    ),
  ].join('\n');
