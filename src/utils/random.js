import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';

export const generateRandomHex = byteCount =>
  bytesToHex(randomBytes(byteCount));
