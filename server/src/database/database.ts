import { AsyncLocalStorage } from 'node:async_hooks';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { PoolClient } from 'pg';
import {
  DataSource,
  type EntityManager,
  type EntityTarget,
  type ObjectLiteral,
  type QueryRunner,
  QueryRunnerAlreadyReleasedError,
} from 'typeorm';
import { createBatchLoader } from './batch-loader';
import { getStatementName } from './prepared-statements';

type IsolationLevel = 'READ COMMITTED' | 'REPEATABLE READ';

/** Database access that joins the caller's transaction, if there is one. */
@Injectable()
export class Database implements OnApplicationShutdown {
  private readonly transactionStorage = new AsyncLocalStorage<
    QueryRunner | undefined
  >();

  constructor(private readonly dataSource: DataSource) {}

  get manager(): EntityManager {
    return (this.transactionRunner ?? this.dataSource).manager;
  }

  /** Returns the result rows of any statement, including `UPDATE … RETURNING`. */
  async query<Row>(sql: string, parameters: unknown[] = []): Promise<Row[]> {
    const transactionRunner = this.transactionRunner;
    const runner = transactionRunner ?? this.dataSource.createQueryRunner();
    try {
      if (runner.isReleased) {
        throw new QueryRunnerAlreadyReleasedError();
      }
      const client: PoolClient = await runner.connect();
      const name = getStatementName(sql, parameters);
      return (await client.query({ name, text: sql, values: parameters })).rows;
    } finally {
      if (!transactionRunner) {
        await runner.release();
      }
    }
  }

  /** Returns a reader whose concurrent calls outside a transaction share one `readValues` call. */
  createBatchedReader<Key, Value>(
    readValues: (keys: readonly Key[]) => Promise<Value[]>,
  ): (key: Key) => Promise<Value> {
    const loader = createBatchLoader(readValues);
    return async key =>
      this.transactionRunner ? (await readValues([key]))[0] : loader.load(key);
  }

  /** Returns a SELECT list that aliases each column of `entity` to its property name. */
  getSelectList(entity: EntityTarget<ObjectLiteral>): string {
    const { tableName, columns } = this.dataSource.getMetadata(entity);
    return columns
      .map(
        column =>
          `${tableName}.${column.databaseName} AS "${column.propertyName}"`,
      )
      .join(', ');
  }

  /** Runs `operation` in the current transaction, or else in a new one at `isolationLevel`. */
  runInTransaction<Result>(
    operation: () => Promise<Result>,
    isolationLevel?: IsolationLevel,
  ): Promise<Result> {
    if (this.transactionRunner) {
      return operation();
    }
    const runOperation = (manager: EntityManager): Promise<Result> =>
      this.transactionStorage.run(manager.queryRunner, operation);
    return isolationLevel
      ? this.dataSource.transaction(isolationLevel, runOperation)
      : this.dataSource.transaction(runOperation);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.dataSource.destroy();
  }

  // A released runner is still returned: after a lost connection, later statements must fail
  // instead of committing outside their transaction.
  private get transactionRunner(): QueryRunner | undefined {
    return this.transactionStorage.getStore();
  }
}
