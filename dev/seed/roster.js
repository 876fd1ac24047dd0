export async function seedRoster() {}
