import type { DeliveredFile } from '@dormer/domain';
import { mdiCheck, mdiCheckCircleOutline, mdiClose, mdiDownload } from '@mdi/js';
import { memo, useCallback, useState, type CSSProperties } from 'react';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Surfaces';
import { aspectOf, sourcesOf } from './files';
import styles from './PhotoGrid.module.css';

interface Props {
  photos: DeliveredFile[];
  revisingIds: string[];
  onOpen(id: string): void;
  onDownload?(photos: DeliveredFile[]): unknown;
}

export function PhotoGrid({ photos, revisingIds, onOpen, onDownload }: Props) {
  // While there is a selection, even an empty one, a press selects a photo in place of opening it.
  const [selection, setSelection] = useState<Set<string>>();
  const selected = photos.filter(({ id }) => selection?.has(id));
  const hasAll = selected.length === photos.length;

  const toggle = useCallback((id: string) => {
    setSelection((before) => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });
  }, []);

  return (
    <section id="photos" aria-label="Photos">
      <div className={`inline ${styles.bar}`}>
        <h2 aria-live="polite">{selection ? `${selected.length} selected` : 'Photos'}</h2>
        {selection && (
          <>
            <Button
              kind="text"
              aria-label={hasAll ? 'Select none' : 'Select all'}
              onClick={() => setSelection(new Set(hasAll ? [] : photos.map(({ id }) => id)))}
            >
              {hasAll ? 'None' : 'All'}
            </Button>
            <Button
              icon={mdiDownload}
              title="Download selected"
              aria-label="Download selected"
              disabled={selected.length === 0}
              onClick={() => onDownload?.(selected)}
            />
          </>
        )}
        {(onDownload || selection) && (
          <Button
            kind="text"
            icon={selection ? mdiClose : mdiCheckCircleOutline}
            aria-label={selection && 'Stop selecting'}
            onClick={() => setSelection(selection ? undefined : new Set())}
          >
            {!selection && 'Select'}
          </Button>
        )}
      </div>
      <div className={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            number={index + 1}
            isSelected={selection?.has(photo.id)}
            isRevising={revisingIds.includes(photo.id)}
            onPress={selection ? toggle : onOpen}
          />
        ))}
      </div>
    </section>
  );
}

interface TileProps {
  photo: DeliveredFile;
  number: number;
  isSelected?: boolean;
  isRevising: boolean;
  onPress(id: string): void;
}

const PhotoTile = memo(function PhotoTile(props: TileProps) {
  const { photo, number, isSelected, isRevising, onPress } = props;
  return (
    <button
      type="button"
      className={styles.tile}
      style={{ '--aspect': aspectOf(photo) } as CSSProperties}
      aria-pressed={isSelected}
      onClick={() => onPress(photo.id)}
    >
      <img
        alt={`Photo ${number}, ${photo.name}`}
        loading="lazy"
        decoding="async"
        sizes="auto, (width < 768px) 45vw, 360px"
        srcSet={sourcesOf(photo, ['thumbnail', '1024'])}
      />
      {isSelected !== undefined && <Icon path={mdiCheck} size={28} />}
      {isRevising && <Pill tone="warning">Change requested</Pill>}
    </button>
  );
});
