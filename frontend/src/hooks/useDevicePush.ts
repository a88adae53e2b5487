export function useDevicePush() {}
