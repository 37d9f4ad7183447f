import { createHash, randomFillSync } from "node:crypto";

export { randomUUID } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

export function getRandomValues(typedArray) {
  return randomFillSync(typedArray);
}

export async function digest(algorithm, bytes) {
  return new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;
}

export async function digestStringAsync(algorithm, text) {
  return createHash(algorithm).update(text).digest("hex");
}
