import { readableOn } from '@dormer/domain';
import { useLayoutEffect } from 'react';

// The darkest ground of the light theme, and the lightest of the dark one, that brand text is on.
const GROUNDS = { '--brand-on-light': '#e8e8e8', '--brand-on-dark': '#3a3a3a' };

/** Paints the page in a company's colour, kept readable in both themes. */
export function useBrand(color: string) {
  useLayoutEffect(() => {
    for (const [name, ground] of Object.entries(GROUNDS)) {
      document.documentElement.style.setProperty(name, readableOn(ground, color));
    }
  }, [color]);
}
