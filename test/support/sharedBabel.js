const {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} = require('node:fs');
const path = require('node:path');
const babel = require('babel-jest').createTransformer();

const getCacheKey = (source, file, options) =>
  babel.getCacheKey(source, file, {...options, configString: ''});

/** Jest keeps a cache for each project. With this, iOS and Android share one. */
module.exports = {
  getCacheKey,
  process(source, file, options) {
    const dir = path.join(options.config.cacheDirectory, 'shared-babel');
    const cached = path.join(dir, getCacheKey(source, file, options));
    if (existsSync(cached)) return JSON.parse(readFileSync(cached, 'utf8'));

    const compiled = babel.process(source, file, options);
    // Another worker must never find half a file.
    const draft = `${cached}.${process.pid}`;
    mkdirSync(dir, {recursive: true});
    writeFileSync(draft, JSON.stringify(compiled));
    renameSync(draft, cached);
    return compiled;
  },
};
