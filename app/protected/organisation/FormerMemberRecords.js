import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionTitle } from '../../../components/ui/index.js';
import { useOwnReregForms } from '../../../hooks/reregistration.js';

/** What a member keeps after leaving: their invoices and approved statements. */
export function FormerMemberRecords({ orgId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const approvedForms = useOwnReregForms(orgId).data?.filter((form) => form.status === 'approved') ?? [];

  return (
    <>
      <SectionTitle title={t('membership.keptRecords')} />
      <ListCard>
        <ListRow
          icon="file-text"
          tone="info"
          title={t('hub.sections.invoices')}
          onPress={() => navigation.navigate('OwnInvoices')}
        />
        {approvedForms.map(({ year }) => (
          <ListRow
            key={year}
            icon="award"
            tone="success"
            title={t('reregistration.formTitle', { year })}
            onPress={() => navigation.navigate('ReregForm', { orgId, year: String(year) })}
          />
        ))}
      </ListCard>
    </>
  );
}
