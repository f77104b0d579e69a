/** A box of the MP4 and QuickTime container format (ISO/IEC 14496-12). */
export interface Box {
  type: string;
  body: DataView;
}

export interface BoxHeader {
  type: string;
  headerBytes: number;
  totalBytes: number;
}

export const MIN_BOX_HEADER_BYTES = 8;
export const MAX_BOX_HEADER_BYTES = 16;

export function sliceView(view: DataView, offset: number, byteCount = view.byteLength - offset): DataView {
  if (offset + byteCount > view.byteLength) {
    throw new RangeError(`offset ${offset} plus byteCount ${byteCount} exceeds the length ${view.byteLength}`);
  }
  return new DataView(view.buffer, view.byteOffset + offset, byteCount);
}

export function readAscii(view: DataView): string {
  return Array.from({ length: view.byteLength }, (_, index) => String.fromCharCode(view.getUint8(index))).join('');
}

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Reads the header at the start of `view`. A box of size 0 extends over all of `remainingBytes`. */
export function readBoxHeader(view: DataView, remainingBytes: number): BoxHeader {
  const type = readAscii(sliceView(view, 4, 4));
  const size = view.getUint32(0);
  if (size === 1) return { type, headerBytes: MAX_BOX_HEADER_BYTES, totalBytes: readUint64(view, 8) };
  return { type, headerBytes: MIN_BOX_HEADER_BYTES, totalBytes: size === 0 ? remainingBytes : size };
}

/** Returns the boxes directly in `parentBody`. Throws a RangeError if one has an impossible size. */
export function listBoxes(parentBody: DataView): Box[] {
  const boxes: Box[] = [];
  let offset = 0;
  while (offset + MIN_BOX_HEADER_BYTES <= parentBody.byteLength) {
    const rest = sliceView(parentBody, offset);
    const { type, headerBytes, totalBytes } = readBoxHeader(rest, rest.byteLength);
    boxes.push({ type, body: sliceView(rest, headerBytes, totalBytes - headerBytes) });
    offset += totalBytes;
  }
  return boxes;
}

export function listBoxBodies(parentBody: DataView, type: string): DataView[] {
  return listBoxes(parentBody)
    .filter((box) => box.type === type)
    .map((box) => box.body);
}

/** Returns the body of the first box at `path`, for example `mdia/hdlr`. */
export function findBoxBody(parentBody: DataView, path: string): DataView | undefined {
  return path.split('/').reduce<DataView | undefined>((body, type) => body && listBoxBodies(body, type)[0], parentBody);
}

export function getBoxBody(parentBody: DataView, path: string): DataView {
  const body = findBoxBody(parentBody, path);
  if (!body) throw new RangeError(`required box ${path} is missing`);
  return body;
}
