import { useState } from 'react';

/** A test sets what the user allows, and what the next recording leaves behind. */
export const microphone = { granted: true, finish: (): string | null => null };

export const RecordingPresets = { HIGH_QUALITY: {} };
export const setAudioModeAsync = async () => {};
export const requestRecordingPermissionsAsync = async () => ({ granted: microphone.granted });

export const useAudioRecorder = () =>
  useState(() => ({
    uri: null as string | null,
    async prepareToRecordAsync() {},
    record() {},
    async stop() {
      this.uri = microphone.finish();
    },
  }))[0];

const player = { replace() {}, play() {}, pause() {}, addListener: () => ({ remove() {} }) };
export const useAudioPlayer = () => player;
