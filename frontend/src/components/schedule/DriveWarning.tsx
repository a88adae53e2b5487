export function DriveWarning(_props: {
  jobId?: string;
  photographerId?: string | null;
  startAt?: string;
  durationMin?: number;
  address?: string;
  lat?: number | null;
  lng?: number | null;
}) {
  return null;
}
