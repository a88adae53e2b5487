import { inNameOrder, problemOf, Refusal, type Problem } from '@dormer/domain';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { usePermissions } from '../../hooks/useMembership';
import { useWidth } from '../../hooks/useWidth';
import { useUploads } from '../../hooks/useUploads';
import type { LocalFile } from '../../services/files/localFile';
import { pickDocuments, pickFromLibrary } from '../../services/files/pickFiles';
import { useAppDispatch } from '../../store/hooks';
import { queueUploads } from '../../store/uploadQueue';
import { goesTo, type UploadTarget } from '../../store/uploads.slice';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';
import { UploadRows } from './UploadRows';
import { WindowDrop } from './WindowDrop';

const ROWS_SHOWN = 5;

interface Props {
  target: UploadTarget;
  /** What the files become, in the plural. */
  noun: string;
  hint: string;
}

const unreadable = (error: unknown) =>
  error instanceof Refusal
    ? problemOf(error)
    : { code: 'FILE_UNREADABLE', message: 'Those files could not be opened. Choose them again.' };

/** Takes files from the pickers or a drop on the window, and shows their progress. */
export function UploadZone({ target, noun, hint }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const disabled = !usePermissions().can(target.call, { offline: true });
  const uploads = useUploads().filter((upload) => goesTo(upload, target));
  const [problem, setProblem] = useState<Problem>();
  const { isPhone } = useWidth();
  const inBrowser = Platform.OS === 'web';

  function take(chosen: Promise<LocalFile[]>) {
    setProblem(undefined);
    return chosen.then(
      (files) => dispatch(queueUploads(files, target)),
      (error: unknown) => setProblem(unreadable(error)),
    );
  }

  return (
    <Stack gap="sm">
      <Stack gap="sm" style={styles.zone}>
        <Inline wrap style={styles.buttons}>
          <Button
            kind="outlined"
            icon="tray-arrow-up"
            label={`Upload ${noun}`}
            disabled={disabled}
            onPress={() => take(pickDocuments({ multiple: true }).then(inNameOrder))}
          />
          {!inBrowser && (
            <Button
              kind="outlined"
              icon="image-multiple-outline"
              label="Photo library"
              disabled={disabled}
              onPress={() =>
                take(
                  pickFromLibrary({
                    mediaTypes: ['images', 'videos'],
                    allowsMultipleSelection: true,
                  }),
                )
              }
            />
          )}
        </Inline>
        <Txt kind="small" muted style={styles.hint}>
          {inBrowser && !isPhone ? `Or drop files or a folder on this window. ${hint}` : hint}
        </Txt>
      </Stack>
      {problem && (
        <Notice
          tone="warning"
          action={
            problem.code === 'LIBRARY_DENIED' && {
              label: 'Open settings',
              onPress: () => Linking.openSettings(),
            }
          }
        >
          {problem.message}
        </Notice>
      )}
      <UploadRows uploads={uploads} max={ROWS_SHOWN} />
      {!disabled && (
        <WindowDrop
          label={`Drop to upload as ${noun}`}
          onDrop={(files) => void take(files.then(inNameOrder))}
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  zone: {
    padding: space.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.border,
    borderRadius: radius.section,
  },
  buttons: { justifyContent: 'center' },
  hint: { textAlign: 'center' },
}));
