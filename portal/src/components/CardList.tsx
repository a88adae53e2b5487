import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { Button } from './Button';
import styles from './CardList.module.css';
import { Loaded } from './States';

interface Props<T> {
  from: UseInfiniteQueryResult<T[]>;
  empty: ReactNode;
  linkOf(item: T): string;
  children(item: T): ReactNode;
}

/** A paged list of cards, each a link, with its states. */
export function CardList<T>({ from, empty, linkOf, children }: Props<T>) {
  return (
    <Loaded from={from}>
      {(items) => (
        <>
          {items.length === 0 ? (
            empty
          ) : (
            <div className={styles.cards}>
              {items.map((item) => (
                <Link key={linkOf(item)} href={linkOf(item)} className={styles.card}>
                  {children(item)}
                </Link>
              ))}
            </div>
          )}
          {from.hasNextPage && (
            <Button kind="text" onClick={() => from.fetchNextPage({ throwOnError: true })}>
              Show more
            </Button>
          )}
        </>
      )}
    </Loaded>
  );
}
