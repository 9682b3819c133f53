// UNBUILT
export function defineProgressChecks(): void {}
