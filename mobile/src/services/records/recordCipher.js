import { AES, Base64, CipherParams, Hex, HmacSHA256, Utf8 } from 'crypto-es';

import { encodeHex } from '../ids.js';

const FORMAT_VERSION = '1';
const IV_BYTE_COUNT = 16;

/**
 * AES-256-CBC, then HMAC-SHA256. Both keys are 64 hexadecimal digits.
 * A ciphertext is `<format version>.<IV>.<data>.<HMAC>`. The HMAC also covers `context`, so a
 * ciphertext that is copied to another location does not verify.
 */
export function createRecordCipher({ encryptionKey, authenticationKey }, getRandomBytes) {
  const aesKey = Hex.parse(encryptionKey);
  const hmacKey = Hex.parse(authenticationKey);
  const calculateHmac = (payload, context) =>
    HmacSHA256(`${context}\n${payload}`, hmacKey).toString(Hex);

  function encryptText(text, context) {
    // The IV is explicit because crypto-es falls back to Math.random on Hermes.
    const iv = encodeHex(getRandomBytes(IV_BYTE_COUNT));
    const { ciphertext } = AES.encrypt(text, aesKey, { iv: Hex.parse(iv) });
    const payload = [FORMAT_VERSION, iv, ciphertext.toString(Base64)].join('.');
    return `${payload}.${calculateHmac(payload, context)}`;
  }

  /** Returns null when `ciphertext` does not verify. */
  function decryptText(ciphertext, context) {
    const [formatVersion, iv, data, hmac] = ciphertext.split('.');
    if (formatVersion !== FORMAT_VERSION) return null;
    // crypto-es does not throw on a wrong key, so nothing is decrypted before the HMAC matches.
    if (hmac !== calculateHmac([formatVersion, iv, data].join('.'), context)) return null;
    const parameters = new CipherParams({ ciphertext: Base64.parse(data) });
    return AES.decrypt(parameters, aesKey, { iv: Hex.parse(iv) }).toString(Utf8);
  }

  return { encryptText, decryptText };
}
