// UNBUILT
export function defineBackupChecks(): void {}
