export const useUnreadMessages = (): number => 0;
