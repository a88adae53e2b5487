// A browser's gestures need no root, so their library can come after the first page.
export { Fragment as GestureRoot } from 'react';
