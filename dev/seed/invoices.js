export async function seedInvoices() {}
