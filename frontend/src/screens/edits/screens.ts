import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    EditQueue: undefined;
    EditorDay: undefined;
    Edit: { id: string };
  }
}

export const editsScreens: Screens = {
  EditQueue: { component: () => null, title: 'Edit Queue', path: 'edits', roles: ['owner'] },
  EditorDay: {
    component: () => null,
    title: 'My edits',
    path: 'my-edits',
    under: 'EditQueue',
    roles: ['owner', 'editor'],
  },
  Edit: { component: () => null, title: 'Edit', path: 'edits/:id', under: 'EditQueue' },
};
