import { execFileSync } from 'node:child_process';
import {
  appendFileSync,
  chownSync,
  cpSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort } from '../../dev/stack/processes';

const ADMINISTRATOR = 'administrator';

/** PostgreSQL and pgBackRest refuse to run as root. */
function getUnprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const readId = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** A temporary PostgreSQL cluster that archives with the configuration of server/deploy. */
export class PrivateCluster {
  readonly databaseUrl: string;
  private readonly user = getUnprivilegedUser();
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'adret-restore-'));
  private readonly dataDirectory = path.join(this.directory, 'data');
  private readonly binaryDirectory = String(execFileSync('pg_config', ['--bindir'])).trim();
  private isRunning = false;

  private constructor(private readonly port: number) {
    this.databaseUrl = `postgres://adret@127.0.0.1:${port}/adret?sslmode=disable`;
  }

  static async create(): Promise<PrivateCluster> {
    const cluster = new PrivateCluster(await findFreePort());
    cluster.initialize();
    return cluster;
  }

  takeBackup(type: 'full' | 'diff'): void {
    this.runCommand(path.join(this.directory, 'deploy/adret-backup'), [type], { PGUSER: 'adret' });
  }

  /** Switches the WAL segment and waits for its archive, as `archive_timeout` does each minute. */
  archiveCurrentSegment(): void {
    this.runCommand('pgbackrest', ['--stanza=adret', 'check']);
  }

  queryValue(statement: string, database = 'adret'): string {
    return this.runCommand('psql', ['-XAt', '-d', database, '-c', statement]).trim();
  }

  /** Stops PostgreSQL without a checkpoint and erases its data, like the loss of its host. */
  destroyData(): void {
    if (this.isRunning) this.runCommand('pg_ctl', ['stop', '--mode=immediate']);
    this.isRunning = false;
    rmSync(this.dataDirectory, { recursive: true });
  }

  restoreTo(targetTime: string): void {
    const options = ['--type=time', `--target=${targetTime}`, '--target-action=promote'];
    this.runCommand('pgbackrest', ['--stanza=adret', ...options, 'restore']);
    this.start();
  }

  removeRepository(): void {
    rmSync(path.join(this.directory, 'repository'), { recursive: true });
  }

  remove(): void {
    if (this.isRunning) this.destroyData();
    rmSync(this.directory, { recursive: true });
  }

  private initialize(): void {
    cpSync('server/deploy', path.join(this.directory, 'deploy'), { recursive: true });
    mkdirSync(path.join(this.directory, 'conf.d'));
    // This file replaces the two host files, because the repository is on the same machine.
    writeFileSync(
      path.join(this.directory, 'conf.d/local.conf'),
      [
        '[global]',
        `repo1-path=${this.directory}/repository`,
        'repo1-cipher-type=aes-256-cbc',
        'repo1-cipher-pass=restore-drill',
        `lock-path=${this.directory}`,
        `log-path=${this.directory}`,
        `spool-path=${this.directory}`,
        '[adret]',
        `pg1-path=${this.dataDirectory}`,
        `pg1-port=${this.port}`,
        `pg1-socket-path=${this.directory}`,
        `pg1-user=${ADMINISTRATOR}`,
      ].join('\n'),
    );
    if (this.user) chownSync(this.directory, this.user.uid, this.user.gid);
    this.runCommand('initdb', [
      '--auth=trust',
      '--encoding=UTF8',
      '--no-sync',
      '-U',
      ADMINISTRATOR,
    ]);
    appendFileSync(
      path.join(this.dataDirectory, 'postgresql.conf'),
      `include '${this.directory}/deploy/postgresql-archive.conf'
       unix_socket_directories = '${this.directory}'
       port = ${this.port}`,
    );
    this.start();
    this.queryValue('CREATE ROLE adret LOGIN CREATEROLE', 'postgres');
    this.queryValue('CREATE DATABASE adret OWNER adret', 'postgres');
    this.runCommand('pgbackrest', ['--stanza=adret', 'stanza-create']);
  }

  private start(): void {
    this.runCommand('pg_ctl', ['start', '--log', path.join(this.directory, 'postgresql.log')]);
    this.isRunning = true;
  }

  private runCommand(command: string, commandArguments: string[], environment = {}): string {
    return execFileSync(command, commandArguments, {
      ...this.user,
      cwd: this.directory,
      encoding: 'utf8',
      env: {
        NODE_ENV: 'test',
        PATH: `${this.binaryDirectory}${path.delimiter}${process.env.PATH}`,
        PGDATA: this.dataDirectory,
        PGHOST: this.directory,
        PGPORT: String(this.port),
        PGUSER: ADMINISTRATOR,
        PGDATABASE: 'adret',
        PGBACKREST_CONFIG: path.join(this.directory, 'deploy/pgbackrest/pgbackrest.conf'),
        PGBACKREST_CONFIG_INCLUDE_PATH: path.join(this.directory, 'conf.d'),
        ...environment,
      },
    });
  }
}
