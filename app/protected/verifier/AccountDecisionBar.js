import { useTranslation } from 'react-i18next';

import { ActionBar, Button } from '../../../components/ui/index.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { DecisionSheet } from './DecisionSheet.js';

// A rejected account has none: it returns to the queue when its owner resubmits.
const BUTTONS_BY_STATUS = {
  pending: [
    { decision: 'reject', variant: 'danger' },
    { decision: 'approve', fills: true },
  ],
  verified: [{ decision: 'suspend', variant: 'danger', fills: true }],
  suspended: [{ decision: 'reinstate', fills: true }],
};

export function AccountDecisionBar({ account, onDecided }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const buttons = BUTTONS_BY_STATUS[account.status];
  if (!buttons) {
    return null;
  }
  return (
    <ActionBar>
      {buttons.map(({ decision, ...buttonProps }) => (
        <Button
          key={decision}
          label={t(`verifier.decisions.${decision}.label`)}
          onPress={() => openSheet(DecisionSheet, { account, decision, onDecided })}
          requiresNetwork
          {...buttonProps}
        />
      ))}
    </ActionBar>
  );
}
