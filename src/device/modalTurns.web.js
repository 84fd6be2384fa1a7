// A browser stacks dialogs in any order.
export const afterModalCloses = () => Promise.resolve();

export const useModalTurn = () => true;
