import type { DeliveredGallery } from '@dormer/domain';
import { Address } from '../../components/Address';
import styles from './Cover.module.css';
import { sourcesOf } from './files';
import { LargePhoto } from './LargePhoto';

export function Cover({ gallery, byline }: { gallery: DeliveredGallery; byline: string }) {
  const photo = gallery.files.find(({ id }) => id === gallery.coverId);

  return (
    <div className={styles.cover}>
      {photo && (
        <LargePhoto
          photo={photo}
          alt=""
          fetchPriority="high"
          sizes="max(100vw, 600px)"
          srcSet={sourcesOf(photo, ['1024', '2048'])}
        />
      )}
      <div className={styles.caption}>
        <Address as="h1">{gallery.address}</Address>
        {byline && <p>{byline}</p>}
      </div>
    </div>
  );
}
