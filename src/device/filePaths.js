export const pathOf = uri => decodeURI(uri.replace(/^file:\/\//, ''));

export const uriOf = path => `file://${encodeURI(path)}`;
