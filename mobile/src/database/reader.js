const JOINED_ROW_SUFFIX = "_data";

/** Spreads the column `data` into the result, and parses each `<name>_data` into `<name>`. */
function parseRecord(record) {
  const row = record.data ? JSON.parse(record.data) : {};
  for (const column in record) {
    if (column.endsWith(JOINED_ROW_SUFFIX)) {
      row[column.slice(0, -JOINED_ROW_SUFFIX.length)] = JSON.parse(record[column]);
    } else if (column !== "data") {
      row[column] = record[column];
    }
  }
  return row;
}

/** Builds the read methods that the store, the database and a transaction share. */
export function createReader(queryRecords) {
  async function queryRows(sql, params = []) {
    return (await queryRecords(sql, params)).map(parseRecord);
  }

  async function queryRow(sql, params) {
    const [row] = await queryRows(sql, params);
    return row ?? null;
  }

  async function queryValues(sql, params = []) {
    return (await queryRecords(sql, params)).map((record) => Object.values(record)[0]);
  }

  async function queryValue(sql, params) {
    const [value] = await queryValues(sql, params);
    return value ?? null;
  }

  function getRow(table, rowId) {
    return queryRow(`SELECT data FROM ${table} WHERE id = ?`, [rowId ?? null]);
  }

  /** Returns the rows in the order of rowIds, without those that are missing. */
  function getRows(table, rowIds) {
    return queryRows(
      `SELECT r.data FROM json_each(?) AS ids CROSS JOIN ${table} AS r ON r.id = ids.value`,
      [JSON.stringify(rowIds)],
    );
  }

  return { queryRows, queryRow, queryValues, queryValue, getRow, getRows };
}
