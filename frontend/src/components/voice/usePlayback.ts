import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect, useState } from 'react';
import { useToast } from '../../hooks/usePerform';

const PLAYER_OPTIONS = { updateInterval: 200 };

export type Playback = ReturnType<typeof usePlayback>;

/** One player for a list of notes, so that starting one stops the last. */
export function usePlayback() {
  const toast = useToast();
  const player = useAudioPlayer(null, PLAYER_OPTIONS);
  const [current, setCurrent] = useState<{ id: string; at: number; isPlaying: boolean }>();

  useEffect(() => {
    const updates = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) toast('That voice note could not be played. Please try again.');
      if (status.error || status.didJustFinish) setCurrent(undefined);
      // A sound that is still loading reports itself as not playing.
      else if (status.currentTime > 0)
        setCurrent((was) => was && { ...was, at: status.currentTime, isPlaying: status.playing });
    });
    return () => updates.remove();
  }, [player, toast]);

  async function toggle(id: string, locate: () => string | Promise<string>) {
    const isLoaded = current?.id === id;
    if (isLoaded && current.isPlaying) {
      player.pause();
      return setCurrent({ ...current, isPlaying: false });
    }
    if (!isLoaded) player.replace({ uri: await locate() });
    await setAudioModeAsync({ playsInSilentMode: true });
    player.play();
    setCurrent({ id, at: isLoaded ? current.at : 0, isPlaying: true });
  }

  return { current, toggle, pause: () => player.pause() };
}
