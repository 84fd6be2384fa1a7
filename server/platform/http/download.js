import contentDisposition from 'content-disposition';

export class Download {
  constructor(content) {
    this.content = content;
  }

  sendTo(reply) {
    const { bytes, stream, mime, filename, size } = this.content;
    reply
      .type(mime)
      .header('content-security-policy', "default-src 'none'; sandbox");
    if (size) reply.header('content-length', size);
    if (filename)
      reply.header(
        'content-disposition',
        contentDisposition(
          filename.toWellFormed().replace(/[\\/\p{Cc}]/gu, ' '),
        ),
      );
    return reply.send(
      stream ??
        (typeof bytes === 'string'
          ? bytes
          : Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength)),
    );
  }
}

/** A handler's answer that is a file: `{bytes or stream, mime, filename?, size?}`. */
export const download = content => new Download(content);
