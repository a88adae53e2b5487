import styles from './Amounts.module.css';

interface Row {
  label: string;
  note?: string;
  value: string;
  strong?: boolean;
}

export function Amounts({ rows }: { rows: Row[] }) {
  return (
    <dl className={`stack snug ${styles.amounts}`}>
      {rows.map(({ label, note, value, strong }, index) => (
        <div key={strong ? label : index} data-strong={strong}>
          <dt>
            {label}
            {note && <p className="small muted">{note}</p>}
          </dt>
          <dd aria-live={strong ? 'polite' : undefined}>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
