export function BriefingStrip() {
  return null;
}
