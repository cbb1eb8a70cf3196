export function useBackupSync(): void {}
