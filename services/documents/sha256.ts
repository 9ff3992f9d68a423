import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** Native, because a checksum in JavaScript would set the pace of a whole backup in Hermes. */
export const sha256 = (bytes: Uint8Array): Promise<ArrayBuffer> =>
  digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
