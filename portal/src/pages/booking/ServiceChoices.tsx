import { lineFor, needsSize, showDuration, showMoney, type Service } from '@dormer/domain';
import { useStorefront } from '../../hooks/useStorefront';
import styles from './ServiceChoices.module.css';

interface Props {
  value: string[];
  sqft?: number;
  onChange(serviceIds: string[]): void;
}

export function ServiceChoices({ value, sqft, onChange }: Props) {
  const { services, currency } = useStorefront();
  const addOns = services.filter(({ addOn }) => addOn);

  function choice(service: Service) {
    const { id, name, description } = service;
    const { price, durationMin } = lineFor(service, sqft);
    const isChosen = value.includes(id);
    return (
      <label key={id} className={styles.choice}>
        <input
          type="checkbox"
          checked={isChosen}
          onChange={() => onChange(isChosen ? value.filter((each) => each !== id) : [...value, id])}
        />
        <span className="stack tight">
          <strong>{name}</strong>
          {description && <span className="small muted">{description}</span>}
          <span className={`inline spread wrap ${styles.terms}`}>
            <strong>
              {!sqft && needsSize([service]) && 'From '}
              {showMoney(price, currency)}
            </strong>
            {durationMin > 0 && <span className="small muted">{showDuration(durationMin)}</span>}
          </span>
        </span>
      </label>
    );
  }

  return (
    <>
      <div className={styles.choices}>{services.filter(({ addOn }) => !addOn).map(choice)}</div>
      {addOns.length > 0 && (
        <>
          <h3 className="small muted">Add-ons</h3>
          <div className={styles.choices}>{addOns.map(choice)}</div>
        </>
      )}
    </>
  );
}
