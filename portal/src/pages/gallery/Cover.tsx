import type { DeliveredGallery } from '@dormer/domain';
import styles from './Cover.module.css';
import { sourcesOf } from './files';

export function Cover({ gallery, byline }: { gallery: DeliveredGallery; byline: string }) {
  const photo = gallery.files.find(({ id }) => id === gallery.coverId);
  const [street, ...area] = gallery.address.split(',');
  return (
    <div className={styles.cover}>
      {photo && (
        <img
          alt=""
          fetchPriority="high"
          sizes="max(100vw, 600px)"
          srcSet={sourcesOf(photo, ['1024', '2048'])}
        />
      )}
      <div className={styles.caption}>
        <h1 aria-label={gallery.address}>
          {street}
          <span>{area.join(',')}</span>
        </h1>
        {byline && <p>{byline}</p>}
      </div>
    </div>
  );
}
