export async function mountBackend() {}
