export const clamp = (value, low, high) => {
  'worklet';
  return Math.min(Math.max(value, low), high);
};

export const sumOf = (items, valueOf) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);
