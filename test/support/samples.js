import { readFile } from 'node:fs/promises';
import path from 'node:path';

const { SAMPLES_DIR } = process.env;

/** Test options that skip a test unless SAMPLES_DIR names the folder of public samples. */
export const withSamples = { skip: !SAMPLES_DIR && 'SAMPLES_DIR is not set' };

export const readSample = name => readFile(path.join(SAMPLES_DIR, name));
