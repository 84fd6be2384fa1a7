export const FORM_HEADERS = {};

export const fileForm = ({ blob, name }) => {
  const form = new FormData();
  form.append('file', blob, name);
  return form;
};
