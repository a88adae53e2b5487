import { test as browserTest } from '../../browser/support/fixtures';
import { startCluster, type Cluster } from './cluster';

/** The browser tests' fixtures, on a cluster. Here, faults in the server are the point. */
export const test = browserTest.extend<object, { cluster: Cluster }>({
  cluster: [
    async ({}, use) => {
      const cluster = await startCluster();
      await use(cluster);
      await cluster.stop();
    },
    { scope: 'worker' },
  ],
  server: [
    ({ cluster }, use) => use({ ...cluster, model: {}, faults: () => [] }),
    { scope: 'worker' },
  ],
});
