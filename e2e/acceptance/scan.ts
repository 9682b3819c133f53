// UNBUILT
export function defineScanChecks(): void {}
