export const NoticeSettings = () => null;
