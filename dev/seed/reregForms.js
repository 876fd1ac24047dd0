export async function seedReregForms() {}
