import { readPoint, showPoint, type Point } from '@dormer/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Inline, Stack } from '../common/Stack';
import type { FieldProps } from '../form/field';
import { TextField } from '../form/TextField';

const UNREADABLE: Point = { lat: NaN, lng: NaN };

// Without `maximumAge`, a browser answers with the last house that it was asked at.
const FRESH_FIX = { accuracy: Accuracy.High, maximumAge: 0, timeout: 20_000 };

const PROBLEMS = {
  denied: 'Dormer may not use your location. Allow it in settings, or paste coordinates.',
  unknown: 'Your location could not be found. Turn on location services, or paste coordinates.',
};

const pointOf = (text: string) => (text.trim() ? (readPoint(text) ?? UNREADABLE) : null);
const textOf = (point?: Point | null) => (point ? showPoint(point) : '');

const whyUnreadable = (text: string) =>
  text.includes('://')
    ? 'That link holds no coordinates. Open it, then copy the coordinates or the full address.'
    : 'Give the latitude, then the longitude, as in 30.2672, -97.7431';

/** Empty gives null, and text with no point in it gives NaNs, which every schema refuses. */
export function PointField({
  value,
  onChange,
  error,
  hint = 'Paste coordinates, or a link from Google Maps, Apple Maps or OpenStreetMap.',
  ...props
}: FieldProps<Point, Point | null>) {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<keyof typeof PROBLEMS>();

  function type(text: string) {
    setProblem(undefined);
    setTyped(text);
    onChange(pointOf(text));
  }

  async function locate() {
    try {
      const { status } = await requestForegroundPermissionsAsync();
      if (status !== PermissionStatus.GRANTED) return setProblem('denied');
      const { coords } = await getCurrentPositionAsync(FRESH_FIX);
      type(showPoint({ lat: coords.latitude, lng: coords.longitude }));
    } catch {
      setProblem('unknown');
    }
  }

  // What was typed stays as it is for as long as it stands for the value.
  const text = textOf(pointOf(typed)) === textOf(value) ? typed : textOf(value);
  return (
    <Stack gap="sm">
      <TextField
        {...props}
        autoCapitalize="none"
        autoComplete="off"
        value={text}
        onChange={type}
        error={pointOf(text) === UNREADABLE ? whyUnreadable(text) : error}
        hint={value && text !== textOf(value) ? `Read as ${textOf(value)}` : hint}
      />
      <Inline>
        <Button
          kind="outlined"
          icon="crosshairs-gps"
          label="Use my location"
          disabled={props.disabled}
          onPress={locate}
        />
      </Inline>
      {problem && (
        <Notice
          tone="warning"
          action={
            problem === 'denied' &&
            Platform.OS !== 'web' && {
              label: 'Open settings',
              onPress: () => Linking.openSettings(),
            }
          }
        >
          {PROBLEMS[problem]}
        </Notice>
      )}
    </Stack>
  );
}
