export function trackingRoutes(): void {}
