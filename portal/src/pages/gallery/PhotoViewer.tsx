import type { DeliveredFile } from '@dormer/domain';
import {
  mdiChevronLeft,
  mdiChevronRight,
  mdiClose,
  mdiCommentEditOutline,
  mdiDownload,
} from '@mdi/js';
import { useState, type KeyboardEvent } from 'react';
import { Button } from '../../components/Button';
import { Modal } from '../../components/Modal';
import { Pill } from '../../components/Surfaces';
import { LargePhoto } from './LargePhoto';
import styles from './PhotoViewer.module.css';
import { useSwipe } from './useSwipe';

interface Props {
  photos: DeliveredFile[];
  firstId: string;
  revisingIds: string[];
  onDownload?(photos: DeliveredFile[]): unknown;
  onRevise?(photo: DeliveredFile): void;
  onClose(): void;
}

export function PhotoViewer({
  photos,
  firstId,
  revisingIds,
  onDownload,
  onRevise,
  onClose,
}: Props) {
  const [shownId, setShownId] = useState(firstId);
  const index = Math.max(
    photos.findIndex(({ id }) => id === shownId),
    0,
  );
  const goTo = (wanted: number) => setShownId(photos.at(wanted % photos.length)?.id ?? shownId);
  const swipe = useSwipe((step) => goTo(index + step));
  const photo = photos[index];
  if (!photo) return null;
  const isRevising = revisingIds.includes(photo.id);

  function onKeyDown({ key }: KeyboardEvent) {
    const wanted = { ArrowLeft: index - 1, ArrowRight: index + 1, Home: 0, End: -1 }[key];
    if (wanted !== undefined) goTo(wanted);
  }

  return (
    <Modal
      aria-label="Photo viewer"
      className={styles.viewer}
      onClose={onClose}
      onKeyDown={onKeyDown}
    >
      <div className={`inline ${styles.top}`}>
        <p aria-live="polite">
          <strong>{`${index + 1} of ${photos.length}`}</strong> {photo.name}
        </p>
        <Button kind="text" icon={mdiClose} aria-label="Close viewer" onClick={onClose} />
      </div>
      <div
        className={styles.stage}
        data-dragging={swipe.offset !== 0}
        data-zoomed={swipe.isZoomed}
        {...swipe.handlers}
      >
        {[-1, 0, 1].map((place) => {
          const slide = photos[index + place];
          return (
            slide && (
              <LargePhoto
                key={slide.id}
                photo={slide}
                isInView={place === 0}
                alt={place === 0 ? slide.name : ''}
                src={slide.previews?.['2048']}
                draggable={false}
                style={{ translate: `calc(${place * 104}% + ${swipe.offset}px)` }}
              />
            )
          );
        })}
      </div>
      {isRevising && <Pill tone="warning">Change requested</Pill>}
      <div className={`inline spread ${styles.arrows}`}>
        <Button
          kind="text"
          icon={mdiChevronLeft}
          aria-label="Previous photo"
          onClick={() => goTo(index - 1)}
        />
        <Button
          kind="text"
          icon={mdiChevronRight}
          aria-label="Next photo"
          onClick={() => goTo(index + 1)}
        />
      </div>
      <div className={`inline wrap ${styles.bottom}`}>
        {onRevise && (
          <Button kind="text" icon={mdiCommentEditOutline} onClick={() => onRevise(photo)}>
            {isRevising ? 'See your request' : 'Ask for a change'}
          </Button>
        )}
        {onDownload && (
          <Button icon={mdiDownload} onClick={() => onDownload([photo])}>
            Download
          </Button>
        )}
      </div>
    </Modal>
  );
}
