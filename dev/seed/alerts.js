export async function seedAlerts() {}
