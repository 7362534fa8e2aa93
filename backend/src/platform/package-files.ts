import { fileURLToPath } from 'node:url';

/** A path from the package's root. It holds for the bundled command too, which lies as deep as this file. */
export const inPackage = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));
