export async function seedAvailability() {}
