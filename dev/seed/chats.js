export async function seedChats() {}
