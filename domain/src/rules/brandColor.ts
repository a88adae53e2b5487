const READABLE_CONTRAST = 4.5;
const STEPS = 50;

const channelsOf = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function luminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex).map((channel) => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of two #rrggbb colours. */
export function contrast(a: string, b: string) {
  const [first, second] = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(first, second) / Math.min(first, second);
}

/** The brand's colour, darkened or lightened no more than it takes to be read on `ground`. */
export function readableOn(ground: string, color: string) {
  const target = contrast(ground, '#000000') > contrast(ground, '#ffffff') ? 0 : 255;
  for (let step = 0; ; step++) {
    const shade = channelsOf(color)
      .map((channel) => Math.round(channel + ((target - channel) * step) / STEPS))
      .reduce((hex, channel) => hex + channel.toString(16).padStart(2, '0'), '#');
    if (step === STEPS || contrast(shade, ground) >= READABLE_CONTRAST) return shade;
  }
}
