import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoordinatorScreen } from '../../../components/CoordinatorScreen.js';
import { MemberPickerSheet } from '../../../components/MemberPickerSheet.js';
import {
  ActionBar,
  Button,
  DateField,
  DiscardGuard,
  Row,
  ScrollContent,
  SelectField,
} from '../../../components/ui/index.js';
import { newInvoiceSchema } from '../../../functions/domain/schemas/invoices.js';
import { useForm } from '../../../hooks/useForm.js';
import { useToday } from '../../../hooks/useNow.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { InvoiceLinesField } from './InvoiceLinesField.js';
import { IssueSheet } from './IssueSheet.js';

/** A hand-written invoice, for work that is not on the roster. */
export function NewInvoiceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { orgId } = route.params;
  const today = useToday();
  const [issuedInvoiceId, setIssuedInvoiceId] = useState(null);
  const handleIssued = (proposals, [invoiceId]) => setIssuedInvoiceId(invoiceId);
  const form = useForm({
    initialValues: { userId: null, userName: null, periodFrom: today, periodTo: today, lines: [] },
    schema: newInvoiceSchema,
    onSubmit: (proposal) => openSheet(IssueSheet, { orgId, proposals: [proposal], onIssued: handleIssued }),
  });

  // In an effect, so that `DiscardGuard` is inactive by the time the screen is replaced.
  useEffect(() => {
    if (issuedInvoiceId) {
      navigation.replace('InvoiceDetail', { invoiceId: issuedInvoiceId });
    }
  }, [issuedInvoiceId, navigation]);

  function setMember({ id, name }) {
    form.setValues((values) => ({ ...values, userId: id, userName: name }));
  }

  return (
    <CoordinatorScreen orgId={orgId} title={t('invoiceEditor.newTitle')} isModal>
      <DiscardGuard hasChanges={form.dirty && !issuedInvoiceId} />
      <ScrollContent>
        <SelectField
          icon="user"
          label={t('invoiceEditor.member')}
          valueText={form.values.userName}
          placeholder={t('common.choose')}
          error={form.getFieldError('userId')}
          onPress={() => openSheet(MemberPickerSheet, { orgId, onPick: setMember })}
        />
        <Row gap="md" align="flex-start">
          <DateField {...form.bindField('periodFrom')} label={t('invoiceEditor.periodFrom')} fills />
          <DateField {...form.bindField('periodTo')} label={t('invoiceEditor.periodTo')} fills />
        </Row>
        <InvoiceLinesField {...form.bindField('lines')} label={t('invoiceDetail.lines')} />
      </ScrollContent>
      <ActionBar>
        <Button label={t('invoiceEditor.issue')} onPress={form.submitForm} requiresNetwork fills />
      </ActionBar>
    </CoordinatorScreen>
  );
}
