import toWav from 'audiobuffer-to-wav';

const SAMPLE_RATE = 16_000;
const NOTES_PER_SECOND = 2;
const PENTATONIC_HZ = [392, 523, 440, 659, 587];

/** A WAV file of soft chimes, to stand in for a voice. */
export function chimes(seconds: number) {
  const samples = Float32Array.from({ length: seconds * SAMPLE_RATE }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const beat = time * NOTES_PER_SECOND;
    const pitch = PENTATONIC_HZ[Math.floor(beat) % PENTATONIC_HZ.length] ?? 0;
    return 0.2 * Math.exp(-5 * (beat % 1)) * Math.sin(2 * Math.PI * pitch * time);
  });
  const sound = { numberOfChannels: 1, sampleRate: SAMPLE_RATE, getChannelData: () => samples };
  return Buffer.from(toWav(sound as unknown as Parameters<typeof toWav>[0]));
}
