import { useCallback } from 'react';
import { navigate, useHistoryState } from 'wouter/use-browser-location';

/**
 * What a sheet or the viewer is open on. It is an entry in the browser's history, so that Back
 * closes the topmost layer and not the page.
 */
export function useLayer<T = true>(name: string) {
  return {
    value: useHistoryState<Record<string, T> | null>()?.[name],
    open: useCallback(
      (value: T) =>
        navigate(window.location.href, { state: { ...window.history.state, [name]: value } }),
      [name],
    ),
    close() {
      // A slow save may end after its sheet was closed.
      if (window.history.state?.[name]) window.history.back();
    },
  };
}
