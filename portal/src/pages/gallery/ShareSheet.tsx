import {
  REVOKE_LINK_WARNING,
  SHARE_FORMS,
  type PortalJobDetail,
  type ShareForm,
} from '@dormer/domain';
import { mdiContentCopy, mdiLinkVariantPlus } from '@mdi/js';
import { Button, LinkButton } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { toast } from '../../components/Toasts';
import { useLayer } from '../../hooks/useLayer';
import { useStorefront } from '../../hooks/useStorefront';
import { perform } from '../../services/api';
import styles from './Gallery.module.css';

export function ShareSheet({ job, onClose }: { job: PortalJobDetail; onClose(): void }) {
  return (
    <Sheet title="Share this gallery" onClose={onClose}>
      <p className="muted">
        Anyone with a link can see and download what you can, with no sign-in.
      </p>
      {SHARE_FORMS.map((form) => (
        <LinkOfForm key={form.label} job={job} form={form} />
      ))}
    </Sheet>
  );
}

async function copy(url: string) {
  try {
    await navigator.clipboard.writeText(url);
    toast('Link copied');
  } catch {
    toast('The link could not be copied. Select it and copy it by hand.');
  }
}

function LinkOfForm({ job, form }: { job: PortalJobDetail; form: ShareForm }) {
  const { takingBookings } = useStorefront();
  const revoking = useLayer<string>('revoke');
  const link = job.shareLinks.find(({ branded }) => branded === form.branded);

  async function revoke(linkId: string) {
    await perform('unshareOwnGallery', { id: job.id, linkId });
    revoking.close();
  }

  return (
    <div role="group" aria-label={form.label} className={`stack ${styles.share}`}>
      <div>
        <strong>{form.label}</strong>
        <p className="small muted">{form.use}</p>
      </div>
      {link && <code>{link.url}</code>}
      {link ? (
        <div className="inline wrap">
          <Button icon={mdiContentCopy} onClick={() => copy(link.url)}>
            Copy
          </Button>
          <LinkButton kind="text" href={link.url} target="_blank">
            Open
          </LinkButton>
          <Button kind="text" onClick={() => revoking.open(link.id)}>
            Revoke
          </Button>
        </div>
      ) : takingBookings ? (
        <div className="inline">
          <Button
            kind="outlined"
            icon={mdiLinkVariantPlus}
            onClick={() => perform('shareOwnGallery', { id: job.id, branded: form.branded })}
          >
            Create link
          </Button>
        </div>
      ) : (
        <p className="small">New links cannot be made at the moment.</p>
      )}
      {link && revoking.value === link.id && (
        <Sheet title={`Revoke the ${form.label.toLowerCase()}?`} onClose={revoking.close}>
          <p>{REVOKE_LINK_WARNING}</p>
          <Button kind="danger" onClick={() => revoke(link.id)}>
            Revoke link
          </Button>
        </Sheet>
      )}
    </div>
  );
}
