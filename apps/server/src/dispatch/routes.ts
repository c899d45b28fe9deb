export function dispatchRoutes(): void {}
