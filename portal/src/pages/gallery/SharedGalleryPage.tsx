import type { SharedGallery } from '@dormer/domain';
import { useParams } from 'wouter';
import { Loaded } from '../../components/States';
import { useBrand } from '../../hooks/useBrand';
import { useRead } from '../../hooks/useRead';
import { useTitle } from '../../hooks/useTitle';
import { call } from '../../services/api';
import { Cover } from './Cover';
import { Gallery } from './Gallery';
import styles from './Gallery.module.css';

export default function SharedGalleryPage() {
  const { token } = useParams<{ token: string }>();
  return (
    <Loaded from={useRead('getSharedGallery', { token })}>
      {(gallery) => <Shared token={token} gallery={gallery} />}
    </Loaded>
  );
}

function Shared({ token, gallery }: { token: string; gallery: SharedGallery }) {
  const { address, branding } = gallery;
  const agent = [branding?.agent.name, branding?.agent.brokerage].filter(Boolean).join(', ');
  useTitle(address);
  return (
    <>
      <link rel="icon" href={branding?.company.logoUrl ?? 'data:,'} />
      <main>
        <Cover gallery={gallery} byline={agent && `Presented by ${agent}`} />
        <div className={styles.sharedPage}>
          <Gallery
            gallery={gallery}
            heldNote="Downloads are not open yet."
            prepare={(choice) => call('prepareSharedDownload', { token, ...choice })}
          />
        </div>
      </main>
      {branding && <Credit {...branding} />}
    </>
  );
}

function Credit({ company, portalUrl }: NonNullable<SharedGallery['branding']>) {
  useBrand(company.brandColor);
  return (
    <footer className={`stack ${styles.credit}`}>
      {company.logoUrl && <img src={company.logoUrl} alt="" />}
      <p className="muted">
        Media by <a href={portalUrl}>{company.name}</a>
      </p>
    </footer>
  );
}
