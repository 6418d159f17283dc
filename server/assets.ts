import path from 'node:path';

/** Folders that are read at run time. The build copies them beside its output. */
export const ASSET_FOLDERS = ['migrations', 'pages'] as const;

export const assetPath = (folder: (typeof ASSET_FOLDERS)[number]): string =>
  path.join(__dirname, folder);
