import { apiClient } from './client.js';
import { renosite } from './command.js';

export const OWNER = {
  email: 'owner@example.com',
  password: 'the owner’s password',
};

export const initCompany = settings =>
  renosite(
    [
      'init',
      '--company',
      'Test Builders',
      '--admin-email',
      OWNER.email,
      '--admin-password',
      OWNER.password,
      '--time-zone',
      'UTC',
    ],
    settings,
  );

export const signInAt = async ({ url }, account = OWNER) =>
  apiClient(url, await apiClient(url).post('/auth/login', account));
