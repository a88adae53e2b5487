import type { DeliveredFile } from '@dormer/domain';
import { useState, type ComponentProps } from 'react';
import styles from './LargePhoto.module.css';

interface Props extends ComponentProps<'img'> {
  photo: DeliveredFile;
  isInView?: boolean;
}

/** Fills its positioned parent. Until it has loaded, its thumbnail stands in, under a spinner. */
export function LargePhoto({ photo, isInView = true, style, ...props }: Props) {
  const [isLoading, setLoading] = useState(true);
  return (
    <>
      <img
        {...props}
        style={{ ...style, backgroundImage: `url("${photo.previews?.thumbnail}")` }}
        onLoad={() => setLoading(false)}
        onError={() => setLoading(false)}
      />
      {isLoading && isInView && (
        <div role="progressbar" aria-label="Loading the photo" className={styles.spinner} />
      )}
    </>
  );
}
