/** What a GET route answers with when its answer is a file and not JSON. */
export class FileAnswer {
  readonly mediaType: string;
  readonly bytes: Buffer;

  constructor(mediaType: string, bytes: Buffer) {
    this.mediaType = mediaType;
    this.bytes = bytes;
  }
}
