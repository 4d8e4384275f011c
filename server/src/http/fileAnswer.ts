/** What a GET route answers with when its answer is a file and not JSON. */
export class FileAnswer {
  readonly mediaType: string;
  /** A long file's parts are made as they are read, so that it is never whole in memory. */
  readonly parts: Iterable<Buffer>;

  constructor(mediaType: string, parts: Iterable<Buffer>) {
    this.mediaType = mediaType;
    this.parts = parts;
  }

  toBuffer(): Buffer {
    return Buffer.concat([...this.parts]);
  }
}
