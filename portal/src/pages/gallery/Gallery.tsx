import {
  finalCounts,
  type DeliveredFile,
  type DeliveredGallery,
  type DownloadChoice,
} from '@dormer/domain';
import { mdiCreditCardOutline, mdiDownload, mdiRotate3d } from '@mdi/js';
import type { ReactNode } from 'react';
import { Button, LinkButton } from '../../components/Button';
import { Notice } from '../../components/Surfaces';
import { toast } from '../../components/Toasts';
import { useLayer } from '../../hooks/useLayer';
import { DownloadSheet } from './DownloadSheet';
import { filesOfKind } from './files';
import styles from './Gallery.module.css';
import { Documents, Videos } from './OtherFiles';
import { PhotoGrid } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  gallery: DeliveredGallery;
  /** Asked at the press, so that the address is fresh and a refusal can be shown. */
  prepare(choice: DownloadChoice): Promise<{ url: string }>;
  /** What to say about downloads while they are held. */
  heldNote: string;
  revisingIds?: string[];
  onRevise?(photo: DeliveredFile): void;
  /** More buttons, beside Download all. */
  children?: ReactNode;
}

const idsOf = (files: DeliveredFile[]) => files.map(({ id }) => id);

// Not a link to a fragment, which the page would jump back to whenever the viewer closes.
const scrollTo = (id: string) => void document.getElementById(id)?.scrollIntoView();

export function Gallery({
  gallery,
  prepare,
  heldNote,
  revisingIds = [],
  onRevise,
  children,
}: Props) {
  const { files, hold, tourLinks } = gallery;
  const photos = filesOfKind(files, 'photo');
  const opened = useLayer<string>('photo');
  const sizing = useLayer<string[]>('download');
  const toSize = files.filter(({ id }) => sizing.value?.includes(id));

  async function save(chosen: DeliveredFile[], size: DownloadChoice['size']) {
    const { url } = await prepare({ size, fileIds: idsOf(chosen) });
    Object.assign(document.createElement('a'), { href: url, download: '' }).click();
    sizing.close();
    toast('Your download has started');
  }

  const download = (chosen: DeliveredFile[]) =>
    chosen.some(({ kind }) => kind === 'photo')
      ? sizing.open(idsOf(chosen))
      : save(chosen, 'original');
  const onDownload = hold ? undefined : download;

  return (
    <div className={`stack ${styles.gallery}`}>
      <div className="stack">
        <div className={`inline wrap ${styles.actions}`}>
          <nav aria-label="In this gallery" className="inline wrap">
            {finalCounts(files).map(({ kind, text }) => (
              <Button key={kind} kind="text" onClick={() => scrollTo(`${kind}s`)}>
                {text}
              </Button>
            ))}
          </nav>
          {tourLinks.map(({ label, url }, index) => (
            <LinkButton key={index} kind="outlined" icon={mdiRotate3d} href={url} target="_blank">
              {label}
            </LinkButton>
          ))}
          {children}
          {onDownload && (
            <Button icon={mdiDownload} onClick={() => onDownload(files)}>
              Download all
            </Button>
          )}
          {hold?.payUrl && (
            <LinkButton icon={mdiCreditCardOutline} href={hold.payUrl}>
              Pay invoice
            </LinkButton>
          )}
        </div>
        {hold && <Notice tone="brand">These are watermarked previews. {heldNote}</Notice>}
      </div>
      {photos.length > 0 && (
        <PhotoGrid
          photos={photos}
          revisingIds={revisingIds}
          onOpen={opened.open}
          onDownload={onDownload}
        />
      )}
      <Videos files={filesOfKind(files, 'video')} onDownload={onDownload} />
      <Documents files={filesOfKind(files, 'document')} onDownload={onDownload} />
      {opened.value && (
        <PhotoViewer
          key={opened.value}
          photos={photos}
          firstId={opened.value}
          revisingIds={revisingIds}
          onDownload={onDownload}
          onRevise={onRevise}
          onClose={opened.close}
        />
      )}
      {toSize.length > 0 && (
        <DownloadSheet
          files={toSize}
          onPick={(size) => save(toSize, size)}
          onClose={sizing.close}
        />
      )}
    </div>
  );
}
