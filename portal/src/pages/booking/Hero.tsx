import styles from './BookingPage.module.css';

const FAR_ROOFS =
  'M0 100V84l20-16 20 16v16zM96 100V48l30-24 30 24v52zM250 100V56l12-18h44l12 18v44zM404 100V46l26-22 26 22v54z';
const TREES =
  'M152 100V86a15 15 0 1 1 4 0v14zM286 100V88h-11l13-38 13 38h-11v12zM430 100V88a13 13 0 1 1 4 0v12z';
const COTTAGE = 'M48 100V66h-7l41-32 15 12V36h9v17l17 13h-7v34zM59 72h15v14H59zM86 72h15v28H86z';
const DORMERED =
  'M180 100V50h-7l17-30h16l16-14 16 14h16l17 30h-7v50zM215 24h14v16h-14zM190 62h15v19h-15zM239 62h15v19h-15zM214 68h16v32h-16z';
const RANCH =
  'M310 100V54h-6l33-28 33 28h-6v6h38l12 14h-6v26zM331 48h12v12h-12zM322 73h30v14h-30zM372 80h28v20h-28z';

export function Hero() {
  return (
    <div className={styles.hero}>
      <h1>Book a shoot</h1>
      <p>See your price as you choose, and pick a time that is really open.</p>
      <svg aria-hidden viewBox="0 0 464 100">
        <path d={FAR_ROOFS} opacity={0.12} />
        <path d={TREES} opacity={0.28} />
        <path d={COTTAGE + DORMERED + RANCH} opacity={0.45} />
      </svg>
    </div>
  );
}
