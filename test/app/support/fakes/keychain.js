import { phone } from '../phone';

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const getGenericPassword = async ({ service }) =>
  phone.keychain.get(service) ?? false;

export const setGenericPassword = async (username, password, { service }) => {
  phone.keychain.set(service, { username, password, service });
  return { service };
};

export const resetGenericPassword = async ({ service }) =>
  phone.keychain.delete(service);
