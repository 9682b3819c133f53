// UNBUILT
export function defineSubscriptionChecks(): void {}
