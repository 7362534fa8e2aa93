// Writes .br and .gz twins of the web builds' text files, which the server sends as they are.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSORS = {
  // The top qualities take many times as long for a few per cent.
  br: (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
};

async function compress(file) {
  const bytes = await readFile(file);
  for (const [suffix, pack] of Object.entries(COMPRESSORS))
    await writeFile(`${file}.${suffix}`, await pack(bytes));
}

for (const folder of ['mobile/dist', 'console/dist']) {
  const names = (await readdir(folder, { recursive: true })).filter((name) =>
    /\.(js|css|svg|ttf)$/.test(name),
  );
  await Promise.all(names.map((name) => compress(join(folder, name))));
}
