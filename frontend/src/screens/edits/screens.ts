import { lazy } from 'react';
import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    EditQueue: undefined;
    EditorDay: undefined;
    Edit: { id: string };
  }
}

export const editsScreens: Screens = {
  EditQueue: {
    component: lazy(() => import('./EditQueueScreen')),
    title: 'Edit Queue',
    path: 'edits',
    roles: ['owner'],
  },
  EditorDay: {
    component: lazy(() => import('./EditorDayScreen')),
    title: 'My edits',
    path: 'my-edits',
    under: 'EditQueue',
    roles: ['owner', 'editor'],
  },
  Edit: {
    component: lazy(() => import('./EditScreen')),
    title: 'Edit task',
    path: 'edits/:id',
    under: 'EditQueue',
  },
};
