// Each photo in hand takes one of libuv's four threads, which files and gzip need too. Their
// number is fixed before any ES module runs, so it is raised here.
process.env.UV_THREADPOOL_SIZE ??= String(
  process.getBuiltinModule('os').availableParallelism() + 8,
);
process.setSourceMapsEnabled(true);

void import('./dist/server.js');
