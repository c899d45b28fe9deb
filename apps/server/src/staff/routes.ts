export function staffRoutes(): void {}
