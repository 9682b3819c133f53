// UNBUILT
export function useEntitlementRefresh(): void {}
