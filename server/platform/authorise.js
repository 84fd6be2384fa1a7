import { forbidden } from '#rules/errors.js';
import { can } from '#rules/permissions.js';

export const authorise = (call, action, facts, message) => {
  if (!can(call.viewer, action, facts)) throw forbidden(message);
};
