export const MyTasks = () => null;
