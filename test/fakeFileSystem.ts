// The part of expo-file-system that the app uses, in memory.

const contentByUri = new Map<string, Uint8Array>();

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

export class Directory {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  private listUris() {
    return [...contentByUri.keys()].filter((uri) => uri.startsWith(this.uri));
  }

  get exists() {
    return this.listUris().length > 0;
  }

  delete() {
    this.listUris().forEach((uri) => contentByUri.delete(uri));
  }
}

export class File extends Directory {
  static async downloadFileAsync(url: string, file: File) {
    file.write(url);
  }

  create() {
    this.write(new Uint8Array());
  }

  write(content: Uint8Array | string) {
    contentByUri.set(this.uri, typeof content === 'string' ? Buffer.from(content) : content);
  }

  textSync() {
    return Buffer.from(contentByUri.get(this.uri) ?? []).toString();
  }

  async bytes() {
    return contentByUri.get(this.uri) ?? new Uint8Array();
  }
}
