import { Notice } from '../common/Notice';

export function FlagNotice({ flags }: { flags: string[] }) {
  if (flags.length === 0) return null;
  const quoted = flags.map((phrase) => `“${phrase}”`).join(', ');
  return (
    <Notice tone="warning" icon="scale-balance">
      {`Reword ${quoted}. Under fair-housing law, describe the property, not who should live there.`}
    </Notice>
  );
}
