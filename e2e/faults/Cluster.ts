import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/stack/database';
import { startServer, type RunningServer } from '../../dev/stack/goServer';

const SERVER_ENVIRONMENT = { ACCESS_TOKEN_LIFETIME: '3s', DATABASE_MAX_CONNECTIONS: '5' };
const SERVER_COUNT = 2;

/** Server instances on one new database. Their access tokens expire within seconds. */
export class Cluster {
  readonly servers: RunningServer[] = [];

  private constructor(
    private readonly binaryPath: string,
    readonly database: TemporaryDatabase,
  ) {}

  static async run<Result>(binaryPath: string, runScenario: (cluster: Cluster) => Promise<Result>) {
    const cluster = new Cluster(binaryPath, await createTemporaryDatabase());
    try {
      for (let i = 0; i < SERVER_COUNT; i++) cluster.servers.push(await cluster.startInstance());
      return await runScenario(cluster);
    } finally {
      await Promise.all(cluster.servers.map((server) => server.stop('SIGKILL')));
      await cluster.database.drop();
    }
  }

  /** Kills `server` without a shutdown, and starts another on its port. */
  async killAndReplace(server: RunningServer): Promise<void> {
    await server.stop('SIGKILL');
    this.servers[this.servers.indexOf(server)] = await this.startInstance(server.port);
  }

  private startInstance(port?: number): Promise<RunningServer> {
    const { binaryPath, database } = this;
    const environment = SERVER_ENVIRONMENT;
    return startServer({ binaryPath, databaseUrl: database.url, port, environment });
  }
}
