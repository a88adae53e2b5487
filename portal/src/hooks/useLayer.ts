import { useCallback } from 'react';
import { navigate, useHistoryState } from 'wouter/use-browser-location';

const isOpen = (name: string) => !!window.history.state?.[name];

/**
 * What a sheet or the viewer is open on. It is an entry in the browser's history, so that Back
 * closes the topmost layer and not the page.
 */
export function useLayer<T = true>(name: string) {
  return {
    value: useHistoryState<Record<string, T> | null>()?.[name],
    open: useCallback(
      (value: T) =>
        navigate(window.location.href, {
          replace: isOpen(name),
          state: { ...window.history.state, [name]: value },
        }),
      [name],
    ),
    close() {
      // A slow save may end after its sheet was closed.
      if (isOpen(name)) window.history.back();
    },
  };
}
