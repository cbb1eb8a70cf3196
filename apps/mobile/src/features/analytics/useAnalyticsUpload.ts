export function useAnalyticsUpload(): void {}
