// UNBUILT
export function defineBarcodeChecks(): void {}
