import { showBytes, type DeliveredFile } from '@dormer/domain';
import { mdiDownload, mdiFileDocumentOutline, mdiMovieOpenOutline } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Notice, Pill, Section } from '../../components/Surfaces';
import { aspectOf } from './files';
import styles from './Gallery.module.css';

interface Props {
  files: DeliveredFile[];
  onDownload?(files: DeliveredFile[]): unknown;
}

export function Videos({ files, onDownload }: Props) {
  if (files.length === 0) return null;
  return (
    <div id="videos">
      <Section title={files.length === 1 ? 'Video' : 'Videos'} icon={mdiMovieOpenOutline}>
        <div className={styles.videos}>
          {files.map((video) => (
            <div key={video.id} className="stack">
              <Player key={video.previews?.['2048']} video={video} />
              <FileLine file={video} onDownload={onDownload} />
            </div>
          ))}
        </div>
      </Section>
    </div>
  );
}

export function Documents({ files, onDownload }: Props) {
  if (files.length === 0) return null;
  return (
    <div id="documents">
      <Section title="Documents" icon={mdiFileDocumentOutline}>
        {files.map((file) => (
          <FileLine key={file.id} file={file} onDownload={onDownload} />
        ))}
      </Section>
    </div>
  );
}

function Player({ video }: { video: DeliveredFile }) {
  const [hasFailed, setFailed] = useState(false);
  if (!video.previews) return null;
  if (hasFailed)
    return <Notice tone="neutral">This video cannot be played here. Download it to watch.</Notice>;
  return (
    <video
      controls
      playsInline
      preload="metadata"
      aria-label={video.name}
      // Given a start time, Safari shows the first frame before it plays.
      src={`${video.previews['2048']}#t=0.001`}
      style={{ aspectRatio: aspectOf(video) }}
      onError={() => setFailed(true)}
    />
  );
}

function FileLine({ file, onDownload }: { file: DeliveredFile } & Pick<Props, 'onDownload'>) {
  return (
    <div className="inline wrap">
      <div className={styles.fileName}>
        <p>{file.name}</p>
        <p className="small muted">{showBytes(file.downloadBytes.original)}</p>
      </div>
      {onDownload ? (
        <Button
          kind="outlined"
          icon={mdiDownload}
          title="Download"
          aria-label={`Download ${file.name}`}
          onClick={() => onDownload([file])}
        />
      ) : (
        <Pill tone="neutral">Not open yet</Pill>
      )}
    </div>
  );
}
