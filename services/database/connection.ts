export type SqlValue = string | number | Uint8Array | null;

/** One open SQLite database. */
export interface Connection {
  /** Runs any number of statements that take no parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement and returns its rows, each as an array of columns. */
  query(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseHost {
  /** Creates the database if it is not there. */
  open(name: string): Promise<Connection>;
  /** Removes a closed database with its side files. One that is not there is no error. */
  remove(name: string): Promise<void>;
  /** A URI of the database's file, for handing it to the learner. */
  uri(name: string): Promise<string>;
}
