import { navigate, useHistoryState } from 'wouter/use-browser-location';

const open = (photoId: string) => navigate(window.location.href, { state: { photoId } });
const close = () => window.history.back();

/** Kept in the browser's history, so that a phone's Back closes the viewer and not the gallery. */
export function useOpenedPhoto() {
  return { id: useHistoryState<{ photoId?: string } | null>()?.photoId, open, close };
}
