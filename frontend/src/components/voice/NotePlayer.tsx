import { showWhen, type VoiceNote } from '@dormer/domain';
import { View } from 'react-native';
import { useMembership } from '../../hooks/useMembership';
import { radius, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { IconButton } from '../common/Button';
import { Meter } from '../common/Meter';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';
import { showClock } from './showClock';
import type { Playback } from './usePlayback';

interface Props {
  note: Pick<VoiceNote, 'id' | 'memberName' | 'seconds' | 'createdAt'>;
  playback: Playback;
  /** Gives the sound's address. */
  locate(): string | Promise<string>;
  disabled?: boolean;
}

export function NotePlayer({ note, playback, locate, disabled }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const when = showWhen(note.createdAt, useMembership().company.timeZone);
  const current = playback.current?.id === note.id ? playback.current : undefined;
  const at = Math.min(current?.at ?? 0, note.seconds);
  return (
    <Inline gap="md">
      <View style={styles.disc}>
        <IconButton
          icon={current?.isPlaying ? 'pause' : 'play'}
          label={`${current?.isPlaying ? 'Pause' : 'Play'} voice note by ${note.memberName}, ${when}`}
          color={palette.tones.info.text}
          disabled={disabled && !current?.isPlaying}
          onPress={() => playback.toggle(note.id, locate)}
        />
      </View>
      <Stack fill gap="xs">
        <Txt kind="small" bold numberOfLines={1}>
          {note.memberName}
        </Txt>
        <Meter label="Played" share={at / note.seconds} />
        <Inline spread>
          <Txt kind="caption" muted>
            {when}
          </Txt>
          <Txt kind="caption" muted>
            {current ? `${showClock(at)} / ${showClock(note.seconds)}` : showClock(note.seconds)}
          </Txt>
        </Inline>
      </Stack>
    </Inline>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  disc: { borderRadius: radius.pill, backgroundColor: tones.info.tint },
}));
