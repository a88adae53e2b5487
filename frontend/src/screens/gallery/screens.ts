import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Gallery: { id: string };
  }
}

export const galleryScreens: Screens = {
  Gallery: { component: () => null, title: 'Gallery', path: 'jobs/:id/gallery' },
};
