export const HandoverSheet = () => null;
