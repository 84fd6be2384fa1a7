export const useNoticeService = () => {};
