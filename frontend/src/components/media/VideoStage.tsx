import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

export default function VideoStage({ url, onError }: { url: string; onError(): void }) {
  const player = useVideoPlayer(url);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
