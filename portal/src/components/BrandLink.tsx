import { useState } from 'react';
import { Link } from 'wouter';
import { useStorefront } from '../hooks/useStorefront';
import styles from './Frame.module.css';

const WORDMARK_ASPECT = 2.5;

/** A wide logo is taken to spell the company's name, and stands in for it. */
export function BrandLink() {
  const { name, logoUrl } = useStorefront();
  const [aspect, setAspect] = useState(1);
  const isWordmark = !!logoUrl && aspect >= WORDMARK_ASPECT;
  return (
    <Link href="/" className={`inline ${styles.brand}`}>
      {logoUrl && (
        <img
          src={logoUrl}
          alt={isWordmark ? name : ''}
          onLoad={({ currentTarget: logo }) => setAspect(logo.naturalWidth / logo.naturalHeight)}
        />
      )}
      {!isWordmark && <span>{name}</span>}
    </Link>
  );
}
