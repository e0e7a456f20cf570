/** Real SQLite, in memory, behind the app's `SqlDatabase` interface. */
import initSqlJs from 'sql.js';

export async function openSqlJsDatabase() {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
    },
    async getAllAsync(sql, parameters = []) {
      const rows = [];
      database.each(sql, parameters, (row) => rows.push(row));
      return rows;
    },
    close: () => database.close(),
  };
}
