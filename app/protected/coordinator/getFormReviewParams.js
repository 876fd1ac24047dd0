/** Returns the parameters of the route `FormReview` for a re-registration form. */
export function getFormReviewParams({ orgId, userId, year }) {
  return { orgId, userId, year: String(year) };
}
