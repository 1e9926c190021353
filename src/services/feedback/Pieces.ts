import { voiceFiles } from '../../../assets/voiceFiles';
import { joinWord } from '../../utils/voice/joinWord';
import { pieceFilesOf } from '../../utils/voice/pieces';
import { readAsset } from './readAsset';

/** The voice's files of pieces, each read when it is first needed. They stay compressed, so all of them can be kept. */
export class Pieces {
  private readonly files = new Map<string, Uint8Array>();
  private readonly reading = new Map<string, Promise<unknown>>();

  /** Whether `join` can say this without `load`. */
  has(ipa: string): boolean {
    return pieceFilesOf(ipa).every((name) => this.files.has(name));
  }

  async load(ipa: string): Promise<void> {
    await Promise.all(pieceFilesOf(ipa).map((name) => this.read(name)));
  }

  /** One at a time, so that a word that is asked for meanwhile has most of the connection. */
  async loadAll(): Promise<void> {
    for (const name of Object.keys(voiceFiles)) await this.read(name);
  }

  join(ipa: string): Float32Array {
    try {
      return joinWord(ipa, this.files);
    } catch (error) {
      // A host that sent one damaged file will have sent more, and they may be whole when they are read again.
      this.files.clear();
      throw error;
    }
  }

  private async read(name: string): Promise<void> {
    const file = voiceFiles[name];
    if (file && !this.files.has(name) && !this.reading.has(name)) {
      const read = readAsset(file()).then((bytes) => this.files.set(name, bytes));
      this.reading.set(
        name,
        read.finally(() => this.reading.delete(name)),
      );
    }
    await this.reading.get(name);
  }
}
