export async function mountPdfAssets() {}
