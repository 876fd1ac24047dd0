export async function seedOrganisations() {}
