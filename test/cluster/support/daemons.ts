import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { expect } from '@playwright/test';
import which from 'which';
import { freePort } from '../../support/surroundings';

async function startDaemon(
  program: string,
  argsIn: (folder: string) => Promise<string[]>,
  env = {},
) {
  const folder = await mkdtemp(join(tmpdir(), `dormer-${program}-`));
  await chmod(folder, 0o755);
  const child = spawn(await which(program), await argsIn(folder), {
    cwd: folder,
    env,
    stdio: 'ignore',
    detached: true,
  });
  const exited = once(child, 'exit');
  return async function stop() {
    process.kill(-child.pid, 'SIGKILL');
    await exited;
    await rm(folder, { recursive: true, force: true });
  };
}

/** SeaweedFS on loopback, with an empty bucket. */
export async function startStore() {
  const port = await freePort();
  const credentials = { accessKeyId: 'cluster', secretAccessKey: 'cluster-secret' };
  const flags = [
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.peers=none',
    '-master.volumeSizeLimitMB=256',
    '-volume.max=0',
    '-s3',
    `-s3.port=${port}`,
    '-s3.port.iceberg=0',
  ];
  for (const name of ['master.port', 'volume.port', 'filer.port'])
    flags.push(`-${name}=${await freePort()}`);
  for (const name of ['master', 'volume', 'filer', 's3'])
    flags.push(`-${name}.port.grpc=${await freePort()}`);
  const stop = await startDaemon('weed', async (folder) => ['server', `-dir=${folder}`, ...flags], {
    AWS_ACCESS_KEY_ID: credentials.accessKeyId,
    AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  });

  const client = new S3Client({
    endpoint: `http://127.0.0.1:${port}`,
    region: 'us-east-1',
    credentials,
    forcePathStyle: true,
  });
  for (const command of [
    new CreateBucketCommand({ Bucket: 'files' }),
    new PutObjectCommand({ Bucket: 'files', Key: 'ready', Body: Buffer.alloc(100_000) }),
  ]) {
    await expect(() => client.send(command)).toPass({ timeout: 60_000 });
  }
  const settings = {
    S3_BUCKET: 'files',
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
  return { port, settings, stop };
}

/** nginx with the repository's own nginx.conf, unchanged, in front of these ports. */
export const startNginx = (port: number, upstreams: number[]) =>
  startDaemon('nginx', async (folder) => {
    await copyFile('nginx/nginx.conf', join(folder, 'nginx.conf'));
    await writeFile(
      join(folder, 'servers.conf'),
      upstreams.map((each) => `server 127.0.0.1:${each} fail_timeout=1s;`).join('\n'),
    );
    // Its default temporary folders belong to root.
    const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
      (kind) => `${kind}_temp_path ${folder}/${kind};`,
    );
    await writeFile(
      join(folder, 'listen.conf'),
      [`listen 127.0.0.1:${port};`, ...scratch].join('\n'),
    );
    return ['-e', 'stderr', '-c', join(folder, 'nginx.conf'), '-g', 'daemon off;'];
  });
