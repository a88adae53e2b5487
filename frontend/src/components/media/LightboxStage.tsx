import type { MediaFile } from '@dormer/domain';
import { Image } from 'expo-image';
import { lazy, Suspense, useState } from 'react';
import { StyleSheet } from 'react-native';
import { saveFile } from '../../services/files/saveFile';
import { Stack } from '../common/Stack';
import { EmptyState } from '../common/States';
import { iconOf } from './FinalTile';

const VideoStage = lazy(() => import('./VideoStage'));

function explain({ status, kind, failure }: MediaFile) {
  if (failure) return { title: 'This file failed', message: failure, tone: 'danger' } as const;
  if (status === 'processing') {
    return { title: 'Still processing', message: 'It will show here in a moment.' };
  }
  return kind === 'document'
    ? { title: 'PDF document', message: 'Download it to read it.' }
    : { title: 'It cannot be shown here', message: 'Check your connection, or download it.' };
}

/** The photo, the video, or why there is neither. */
export function LightboxStage({ file }: { file: MediaFile }) {
  const [isBroken, setBroken] = useState(false);
  const { previewUrl, thumbnailUrl, kind, name } = file;

  if (!previewUrl || isBroken) {
    return (
      <Stack fill style={styles.middle}>
        <EmptyState
          icon={iconOf(file)}
          {...explain(file)}
          action={{
            label: 'Download',
            icon: 'download',
            onPress: () => saveFile(file.downloadUrl),
          }}
        />
      </Stack>
    );
  }
  if (kind === 'video') {
    return (
      <Suspense>
        <VideoStage url={previewUrl} onError={() => setBroken(true)} />
      </Suspense>
    );
  }
  return (
    <Stack fill style={styles.still}>
      <Image
        source={previewUrl}
        placeholder={thumbnailUrl}
        accessibilityLabel={name}
        contentFit="contain"
        placeholderContentFit="contain"
        onError={() => setBroken(true)}
        style={StyleSheet.absoluteFill}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: 'center' },
  still: { pointerEvents: 'none' },
});
