import {
  DOWNLOAD_SIZES,
  finalCounts,
  showBytes,
  type DeliveredFile,
  type DownloadSize,
} from '@dormer/domain';
import { mdiHomeSearchOutline, mdiPrinterOutline, mdiWeb } from '@mdi/js';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import styles from './Gallery.module.css';

const SIZES = {
  original: { icon: mdiPrinterOutline, label: 'Original', use: 'For print: flyers and brochures' },
  '2048': { icon: mdiHomeSearchOutline, label: '2048 px', use: 'For listing services (MLS)' },
  '1024': { icon: mdiWeb, label: '1024 px', use: 'For the web, e-mail and social media' },
};

interface Props {
  files: DeliveredFile[];
  onPick(size: DownloadSize): Promise<void>;
  onClose(): void;
}

export function DownloadSheet({ files, onPick, onClose }: Props) {
  const totalAt = (size: DownloadSize) =>
    files.reduce((total, { downloadBytes }) => total + downloadBytes[size], 0);
  const contents = new Intl.ListFormat('en').format(finalCounts(files).map(({ text }) => text));
  return (
    <Sheet title="Choose a size" onClose={onClose}>
      <p className="muted">
        {files.length === 1 ? files[0]?.name : `${contents}, in order, as one ZIP file.`}
      </p>
      <div className={`stack ${styles.sizes}`}>
        {DOWNLOAD_SIZES.map((size) => (
          <Button key={size} kind="outlined" icon={SIZES[size].icon} onClick={() => onPick(size)}>
            <span className="inline spread">
              {SIZES[size].label}
              <small className="small muted">{showBytes(totalAt(size))}</small>
            </span>
            <small className="small muted">{SIZES[size].use}</small>
          </Button>
        ))}
      </div>
      {files.some(({ kind }) => kind !== 'photo') && (
        <p className="small muted">Videos and PDFs always come as originals.</p>
      )}
    </Sheet>
  );
}
