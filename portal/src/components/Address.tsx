import styles from './Address.module.css';

/** An address as a heading: the street, and the rest of it in smaller letters below. */
export function Address({ as: Heading, children }: { as: 'h1' | 'h2' | 'h3'; children: string }) {
  const [street, ...area] = children.split(',');
  return (
    <Heading aria-label={children} className={styles.address}>
      {street}
      <span>{area.join(',')}</span>
    </Heading>
  );
}
