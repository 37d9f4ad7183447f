// Deliberate defects, applied from outside the product, that the simulation must catch.

/** The server forgets an entry's result when the entry comes again, so it applies it again. */
function disableIdempotency(simulation) {
  const { sendRequest, server } = simulation;
  simulation.sendRequest = async (device, config, send) => {
    if (config.url === "/sync/push") {
      const entryIds = JSON.parse(config.data).entries.map(({ id }) => id);
      const sql = "DELETE FROM entry_records WHERE org_id = $1 AND id = ANY($2)";
      await server.queryRows(sql, [simulation.orgId, entryIds]);
    }
    return sendRequest(device, config, send);
  };
}

/** Every change reaches the store with a higher seq than any before, so none is skipped. */
function disableSeqCheck(simulation) {
  const { sendRequest } = simulation;
  let lastSeq = 0;
  simulation.transformChanges = (changes) =>
    changes.map((change) => ({ ...change, seq: (lastSeq += 1) }));
  simulation.sendRequest = async (device, config, send) => {
    const response = await sendRequest(device, config, send);
    if (config.url.includes("/attachments")) return response;
    const body = JSON.parse(response.data);
    const changes = simulation.transformChanges(body.changes);
    return { ...response, data: JSON.stringify({ ...body, changes }) };
  };
}

export const MUTATIONS = { disableIdempotency, disableSeqCheck };
