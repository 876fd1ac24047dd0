import { ActionBar, ScrollContent } from '../../../components/ui/index.js';
import { ShiftFacts } from './ShiftFacts.js';
import { ShiftHeadline } from './ShiftHeadline.js';

/** What every viewer of a shift sees. `summary` comes before the facts, and `children` after them. */
export function ShiftLayout({ shift, status, summary, buttons, children }) {
  return (
    <>
      <ScrollContent>
        <ShiftHeadline shift={shift} status={status} />
        {summary}
        <ShiftFacts shift={shift} />
        {children}
      </ScrollContent>
      {buttons && <ActionBar>{buttons}</ActionBar>}
    </>
  );
}
