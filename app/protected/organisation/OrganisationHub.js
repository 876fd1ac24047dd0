import { useNavigation } from '@react-navigation/native';

import { QueryView, Screen, Skeleton } from '../../../components/ui/index.js';
import { useOrganisation } from '../../../hooks/organisations.js';
import { HubHeader } from './HubHeader.js';
import { SectionChips } from './SectionChips.js';
import { HUB_SECTIONS, listSectionNames } from './sections.js';

export function OrganisationHub({ membership, requestedSection, notice }) {
  const navigation = useNavigation();
  const organisationQuery = useOrganisation(membership.orgId);
  const sectionNames = listSectionNames(membership);
  const sectionName = sectionNames.includes(requestedSection) ? requestedSection : sectionNames[0];
  const Section = HUB_SECTIONS[sectionName];

  const header = (
    <>
      {notice}
      <HubHeader membership={membership} />
      <SectionChips
        names={sectionNames}
        selectedName={sectionName}
        onSelect={(section) => navigation.setParams({ section })}
      />
    </>
  );

  return (
    <Screen header={header} query={organisationQuery}>
      <QueryView query={organisationQuery} skeleton={<Skeleton height={420} />}>
        {(organisation) => <Section organisation={organisation} membership={membership} />}
      </QueryView>
    </Screen>
  );
}
