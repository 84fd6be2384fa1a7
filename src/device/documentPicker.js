import { errorCodes, pick, types } from '@react-native-documents/picker';
import { afterModalCloses } from './modalTurns';

const TYPES = {
  pdf: [types.pdf],
  image: [types.images],
  sheet: [types.csv, types.xlsx],
};

export const pickDocuments = async ({ kinds, multiple = false }) => {
  await afterModalCloses();
  try {
    const picked = await pick({
      type: kinds.flatMap(kind => TYPES[kind]).flat(),
      allowMultiSelection: multiple,
    });
    return picked.map(({ uri, name, type, size }) => ({
      uri,
      name: name ?? 'file',
      type: type ?? 'application/octet-stream',
      size,
    }));
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
};
