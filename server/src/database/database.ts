import { AsyncLocalStorage } from 'node:async_hooks';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { PoolClient } from 'pg';
import {
  DataSource,
  type EntityManager,
  type EntityMetadata,
  type EntityTarget,
  type ObjectLiteral,
  type QueryRunner,
  QueryRunnerAlreadyReleasedError,
} from 'typeorm';
import { createBatchLoader } from './batch-loader';
import { getStatementName } from './prepared-statements';

type IsolationLevel = 'READ COMMITTED' | 'REPEATABLE READ';

function formatSelectList({ tableName, columns }: EntityMetadata): string {
  return columns
    .map(
      column =>
        `${tableName}.${column.databaseName} AS "${column.propertyName}"`,
    )
    .join(', ');
}

/** Database access that joins the caller's transaction, if there is one. */
@Injectable()
export class Database implements OnApplicationShutdown {
  private readonly transactionStorage = new AsyncLocalStorage<
    QueryRunner | undefined
  >();
  private readonly selectLists = new Map<EntityTarget<ObjectLiteral>, string>();

  constructor(private readonly dataSource: DataSource) {}

  get manager(): EntityManager {
    return (this.transactionRunner ?? this.dataSource).manager;
  }

  /** Returns the result rows of any statement, including `UPDATE … RETURNING`. */
  async query<Row>(sql: string, parameters: unknown[] = []): Promise<Row[]> {
    const config = {
      name: getStatementName(sql, parameters),
      text: sql,
      values: parameters,
    };
    const runner = this.transactionRunner;
    if (runner?.isReleased) {
      throw new QueryRunnerAlreadyReleasedError();
    }
    const [client, releaseClient]: [PoolClient, (() => void)?] = runner
      ? [await runner.connect()]
      : await this.dataSource.driver.obtainMasterConnection();
    try {
      return (await client.query(config)).rows;
    } finally {
      releaseClient?.();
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
    const selectList =
      this.selectLists.get(entity) ??
      formatSelectList(this.dataSource.getMetadata(entity));
    this.selectLists.set(entity, selectList);
    return selectList;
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
