import { useUserId } from '../providers/SessionProvider.js';
import { useApplications } from './members.js';
import { useSubmittedForms } from './reregistration.js';

/** Counts what this coordinator can decide on, which excludes their own form. Counts are undefined until loaded. */
export function useReviewCounts(orgId) {
  const userId = useUserId();
  const { data: applications } = useApplications(orgId);
  const { data: forms } = useSubmittedForms(orgId);
  if (!applications || !forms) {
    return {};
  }
  const formCount = forms.filter((form) => form.userId !== userId).length;
  return { applicationCount: applications.length, formCount, totalCount: applications.length + formCount };
}
