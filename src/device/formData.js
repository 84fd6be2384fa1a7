// Without this axios labels the body as a URL-encoded form, which Android refuses to send.
export const FORM_HEADERS = { 'Content-Type': 'multipart/form-data' };

export const fileForm = ({ uri, name, type }) => {
  const form = new FormData();
  form.append('file', { uri, name, type });
  return form;
};
