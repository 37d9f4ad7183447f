import { createClient } from "redis";

export function connectRedis(redisUrl) {
  return createClient({ url: redisUrl, socket: { reconnectStrategy: false } }).connect();
}

/** Deletes the keys of one deployment; the server puts databaseName in each of them. */
export async function deleteRedisKeys(redisUrl, databaseName) {
  const client = await connectRedis(redisUrl);
  for await (const keys of client.scanIterator({ MATCH: `*${databaseName}*`, COUNT: 1000 })) {
    if (keys.length > 0) await client.del(keys);
  }
  await client.close();
}
