// UNBUILT
export function defineFastingChecks(): void {}
