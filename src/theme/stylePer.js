import { StyleSheet } from 'react-native';

/**
 * A style for each of a few values, built once. In a browser that makes it a
 * class, which costs far less to draw than a style written out on every row.
 */
export const stylePer = build => {
  const built = new Map();
  return value => {
    if (!built.has(value))
      built.set(value, StyleSheet.create({ style: build(value) }).style);
    return built.get(value);
  };
};

export const filledWith = stylePer(backgroundColor => ({ backgroundColor }));
