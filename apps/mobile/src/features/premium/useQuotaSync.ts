export function useQuotaSync(): void {}
