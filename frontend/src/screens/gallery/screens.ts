import { lazy } from 'react';
import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Gallery: { id: string };
    Sources: { id: string };
  }
}

export const galleryScreens: Screens = {
  Gallery: {
    component: lazy(() => import('./GalleryScreen')),
    title: 'Gallery',
    path: 'jobs/:id/gallery',
  },
  Sources: {
    component: lazy(() => import('./SourcesScreen')),
    title: 'Source files',
    path: 'jobs/:id/sources',
  },
};
