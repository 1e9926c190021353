const fresh = () => ({
  /** Bytes by address. */
  contents: new Map<string, Uint8Array>(),
  /** What was shared, or written in a folder that was picked. */
  shared: [] as { name: string; text: string; mimeType: string }[],
  /** What the learner chooses in the picker, who cancels if there is nothing. */
  toPick: undefined as Uint8Array | undefined,
  picksFolder: true,
  pickerStart: undefined as string | undefined,
  reads: 0,
  isFull: false,
  isSheetOpen: false,
});

/** What the stand-ins for the phone's files, share sheet and picker hold. */
export const phoneFiles = {
  ...fresh(),
  reset() {
    Object.assign(this, fresh());
  },
};

// These follow the modules' native source: a second sheet is refused, and only a file: address can be shared.

async function sheet<Result>(result: () => Result) {
  if (phoneFiles.isSheetOpen) throw new Error('Another request is being processed now.');
  phoneFiles.isSheetOpen = true;
  await Promise.resolve();
  phoneFiles.isSheetOpen = false;
  return result();
}

export const fileSystemStandIn = {
  Paths: { cache: 'file:///cache' },
  Directory: {
    pickDirectoryAsync: (start) =>
      sheet(() => {
        phoneFiles.pickerStart = start;
        if (!phoneFiles.picksFolder) throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
        const write = (name: string, mimeType: string, text: string) => {
          if (phoneFiles.isFull) throw new Error('No space left on device');
          phoneFiles.shared.push({ name, text, mimeType });
        };
        return { createFile: (name, mimeType) => ({ write: (text) => write(name, mimeType, text) }) };
      }),
  },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get size() {
      return phoneFiles.contents.get(this.uri)?.length ?? 0;
    }
    write(text: string) {
      if (phoneFiles.isFull) throw new Error('No space left on device');
      phoneFiles.contents.set(this.uri, Buffer.from(text));
    }
    async bytes() {
      phoneFiles.reads += 1;
      return phoneFiles.contents.get(this.uri);
    }
  },
};

export const sharingStandIn = {
  shareAsync: (uri: string, { mimeType }) =>
    sheet(() => {
      if (!uri.startsWith('file:')) throw new Error('Only local file URLs are supported.');
      phoneFiles.shared.push({ name: uri.split('/').at(-1), text: String(phoneFiles.contents.get(uri)), mimeType });
    }),
};

export const pickerStandIn = {
  getDocumentAsync: ({ copyToCacheDirectory }) =>
    sheet(() => {
      if (!phoneFiles.toPick) return { canceled: true, assets: null };
      const uri = copyToCacheDirectory ? 'file:///cache/DocumentPicker/1.txt' : 'content://downloads/document/1';
      phoneFiles.contents.set(uri, phoneFiles.toPick);
      return { canceled: false, assets: [{ uri, name: 'renamed.txt' }] };
    }),
};
