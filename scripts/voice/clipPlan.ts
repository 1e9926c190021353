interface Spoken {
  ipa: string;
  audioAsset: string;
  id?: string;
  hebrew?: string;
}

export interface Clip {
  file: string;
  ipa: string;
  /** The first item that names the file, for error messages. */
  itemId: string;
}

export interface ManifestEntry {
  ipa: string;
  /** Set for a person's recording: `true`, or the speaker's credit. */
  recording?: boolean | string;
}

/** assets/audio/clips.json: what each file says. */
export type Manifest = Record<string, ManifestEntry>;

export interface ClipPlan {
  make: Clip[];
  remove: string[];
  /** Recordings that no longer fit the course. Only a person can put these right. */
  warnings: string[];
}

const CLIP_FILE_NAME = /^[a-z0-9_]+\.m4a$/;

function findSpoken(value: unknown): Spoken[] {
  if (typeof value !== 'object' || value === null) return [];
  const inside = Object.values(value).flatMap(findSpoken);
  return 'audioAsset' in value && value.audioAsset ? [value as Spoken, ...inside] : inside;
}

/** One clip for each file that is named anywhere in `npm run -s course:json`. */
export function listClips(catalogue: object): Clip[] {
  const clips = new Map<string, Clip>();
  for (const { ipa, audioAsset: file, hebrew = file, id = hebrew } of findSpoken(catalogue)) {
    if (!CLIP_FILE_NAME.test(file)) {
      throw new Error(`${id}: "${file}" must be a file name of a-z, 0-9 and _ that ends in .m4a`);
    }
    const clip = clips.get(file) ?? { file, ipa, itemId: id };
    if (clip.ipa !== ipa) {
      throw new Error(`${file} would say both "${clip.ipa}" (${clip.itemId}) and "${ipa}" (${id})`);
    }
    clips.set(file, clip);
  }
  return [...clips.values()];
}

function recordingFault(entry: ManifestEntry, clip: Clip | undefined, exists: boolean): string | undefined {
  if (!exists) return 'its file is missing';
  if (!clip) return 'no item names it';
  if (clip.ipa !== entry.ipa) return `it says "${entry.ipa}", and ${clip.itemId} is now "${clip.ipa}"`;
  return undefined;
}

/** Decides what to make and what to delete. Recordings are never touched, and only listed files are deleted. */
export function planClips(
  clips: Clip[],
  manifest: Manifest,
  filesOnDisk: ReadonlySet<string>,
  { remakeAll = false }: { remakeAll?: boolean } = {},
): ClipPlan {
  const clipsByFile = new Map(clips.map((clip) => [clip.file, clip]));
  const isRecording = (file: string): boolean => Boolean(manifest[file]?.recording);
  const isStale = ({ file, ipa }: Clip): boolean => manifest[file]?.ipa !== ipa || !filesOnDisk.has(file);
  return {
    make: clips.filter((clip) => !isRecording(clip.file) && (remakeAll || isStale(clip))),
    remove: Object.keys(manifest).filter((file) => !isRecording(file) && !clipsByFile.has(file)),
    warnings: Object.entries(manifest).flatMap(([file, entry]) => {
      const fault = entry.recording && recordingFault(entry, clipsByFile.get(file), filesOnDisk.has(file));
      return fault ? [`${file} is listed as a recording, but ${fault}`] : [];
    }),
  };
}
