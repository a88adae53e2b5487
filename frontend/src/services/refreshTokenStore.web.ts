/** A browser's refresh token is an HttpOnly cookie, which scripts never see. */
export const refreshTokenStore: typeof import('./refreshTokenStore').refreshTokenStore = {
  isCookie: true,
  read: () => Promise.resolve(undefined),
  write: () => Promise.resolve(),
};
