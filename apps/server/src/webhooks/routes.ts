export function webhookRoutes(): void {}
