import { formatMoney } from '../lib/format/money.js';
import { FigureCard } from './FigureCard.js';

export function AmountCard({ cents, ...cardProps }) {
  return <FigureCard figure={formatMoney(cents)} {...cardProps} />;
}
