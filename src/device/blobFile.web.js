export const blobFile = (blob, name = blob.name) => ({
  uri: URL.createObjectURL(blob),
  name,
  type: blob.type,
  size: blob.size,
  blob,
});
