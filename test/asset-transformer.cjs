/** Under jest a bundled asset is its path, which the fake `bundledFile` reads from disk. */
module.exports = { process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
