import { readdirSync, writeFileSync } from 'node:fs';

/** Metro bundles only the files that a `require` names literally. */
function writeAssetMap(folder: string, extension: string): void {
  const entries = readdirSync(`assets/${folder}`)
    .filter((name) => name.endsWith(extension))
    .sort()
    .map((name) => `  '${name}': () => require('./${folder}/${name}'),\n`);
  writeFileSync(
    `assets/${folder}Files.ts`,
    `// Written by \`npm run assets\`.\nexport const ${folder}Files: Record<string, () => number> = {\n${entries.join('')}};\n`,
  );
}

export function writeAssetMaps(): void {
  writeAssetMap('audio', '.m4a');
  writeAssetMap('voice', '.qoa');
  writeAssetMap('handwriting', '.png');
  writeAssetMap('pictures', '.png');
}
