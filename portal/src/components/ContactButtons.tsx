import { mdiEmailOutline, mdiPhoneOutline } from '@mdi/js';
import { LinkButton } from './Button';
import { useStorefront } from '../hooks/useStorefront';

export function ContactButtons() {
  const { contactPhone, contactEmail } = useStorefront();
  if (!contactPhone && !contactEmail) return null;
  return (
    <div className="inline wrap fill">
      {contactPhone && (
        <LinkButton kind="outlined" icon={mdiPhoneOutline} href={`tel:${contactPhone}`}>
          Call us
        </LinkButton>
      )}
      {contactEmail && (
        <LinkButton kind="outlined" icon={mdiEmailOutline} href={`mailto:${contactEmail}`}>
          E-mail us
        </LinkButton>
      )}
    </div>
  );
}
