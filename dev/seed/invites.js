export async function seedInvites() {}
