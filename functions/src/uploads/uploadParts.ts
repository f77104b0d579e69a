import type { UploadPart } from '@/domain/api/uploads';
import { UPLOAD_PART_BYTES } from '@/domain/limits';
import type { UploadedPart } from '@/functions/src/storage/objectStorage';

export type PlannedPart = Omit<UploadPart, 'url'>;

function planParts(totalBytes: number): PlannedPart[] {
  return Array.from({ length: Math.ceil(totalBytes / UPLOAD_PART_BYTES) }, (_, partIndex) => {
    const offsetBytes = partIndex * UPLOAD_PART_BYTES;
    return { partNumber: partIndex + 1, offsetBytes, bytes: Math.min(UPLOAD_PART_BYTES, totalBytes - offsetBytes) };
  });
}

/** Returns the parts of a file of `totalBytes` that are absent from `uploadedParts` or have another size there. */
export function findMissingParts(totalBytes: number, uploadedParts: UploadedPart[]): PlannedPart[] {
  const uploadedBytesByPartNumber = new Map(uploadedParts.map((part) => [part.partNumber, part.bytes]));
  return planParts(totalBytes).filter((part) => uploadedBytesByPartNumber.get(part.partNumber) !== part.bytes);
}
