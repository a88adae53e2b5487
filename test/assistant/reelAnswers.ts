import type { CannedAnswers } from './cannedAssistant';

const MOVES = ['Walk-through', 'Close-up', 'Pan', 'Reveal'];
const MAX_FEATURES = 8;

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export const reelAnswers: CannedAnswers = {
  // Like a small model, it pays no attention to the length.
  reel_script(messages) {
    const shoot = JSON.parse(messages.at(-1)?.content ?? '') as {
      address: string;
      highlights: string;
    };
    const street = shoot.address.replace(/,.*/, '').slice(0, 100);
    const features = shoot.highlights
      .split(/[,;\n]|\.(?!\d)/)
      .map((feature) => feature.trim().slice(0, 100))
      .filter(Boolean)
      .slice(0, MAX_FEATURES);
    return {
      hook: `${capitalised(features[0] ?? '')}, and that is only the start of ${street}.`,
      shots: [
        { shotType: 'Push in', subject: `The front of ${street}, from the curb`, seconds: 3 },
        ...features.map((feature, index) => ({
          shotType: MOVES[index % MOVES.length],
          subject: capitalised(feature),
          seconds: 5,
        })),
        {
          shotType: 'Pull back',
          subject: 'The whole house, with the address on screen',
          seconds: 3,
        },
      ],
    };
  },
};
