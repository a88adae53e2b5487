export function ConnectionPill() {
  return null;
}

export function ConnectionBanner() {
  return null;
}
