import { MAX_VOICE_NOTE_SECONDS, Refusal, type Job } from '@dormer/domain';
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { useAwakeWhile } from '../../hooks/useAwakeWhile';
import { useMembership } from '../../hooks/useMembership';
import { useToast } from '../../hooks/usePerform';
import { useAppDispatch } from '../../store/hooks';
import { queueNote } from '../../store/outbox';
import { useEndings } from './useEndings';

// AAC in MP4, which phones and browsers all play. Five minutes come to 2.4 MB.
const SPEECH = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };
const TICK_MS = 200;
const FAILED = 'The recording failed. Check the microphone and free space, then try again.';

const secondsSince = (began: number) =>
  Math.min((performance.now() - began) / 1000, MAX_VOICE_NOTE_SECONDS);

/** Records a note for a job. Whatever ends it, short of `discard`, also saves it. */
export function useRecorder(job: Job) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { authSubject } = useMembership().member;
  const recorder = useAudioRecorder(SPEECH);
  const [seconds, setSeconds] = useState<number>();
  const [isDenied, setDenied] = useState(false);
  const began = useRef<number>(undefined);
  const lastStep = useRef(Promise.resolve());

  // A finger can lift before the microphone has opened.
  const inTurn = (step: () => Promise<void>) =>
    (lastStep.current = lastStep.current
      .then(step)
      .catch((error: unknown) => toast(error instanceof Refusal ? error.message : FAILED)));

  async function open() {
    if (began.current !== undefined) return;
    const { granted } = await requestRecordingPermissionsAsync();
    setDenied(!granted);
    if (!granted) return;
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync(SPEECH);
    recorder.record();
    began.current = performance.now();
    setSeconds(0);
  }

  async function close(isWanted: boolean) {
    if (began.current === undefined) return;
    const length = Math.round(secondsSince(began.current));
    began.current = undefined;
    try {
      await recorder.stop();
      if (!isWanted) return;
      if (length === 0) return toast('That was too short. Keep holding while you speak.');
      await dispatch(queueNote(authSubject, job, recorder.uri, length));
    } finally {
      setSeconds(undefined);
      await setAudioModeAsync({ allowsRecording: false });
    }
  }

  const save = () => inTurn(() => close(true));
  const isRecording = seconds !== undefined;

  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => {
      if (began.current !== undefined) setSeconds(Math.floor(secondsSince(began.current)));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [isRecording]);
  useEndings(seconds, save);
  useAwakeWhile(isRecording);

  return {
    seconds,
    isDenied,
    start: () => inTurn(open),
    save,
    discard: () => inTurn(() => close(false)),
  };
}
