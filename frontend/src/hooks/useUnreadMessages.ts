import { useRead } from './useRead';

export const useUnreadMessages = () => useRead('countUnreadMessages', {}).data?.count ?? 0;
