import type { Media } from '@/domain/records/log';
import type { Program, ProgramItem } from '@/domain/records/programs';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useLog } from '@/hooks/session/useLog';
import { selectItemsOfProgram, selectSegmentsOfMedia } from '@/lib/log/selectors';
import type { MusicMapping } from '@/lib/programs/musicMapping';
import { createRehearsalReport, type ReportRow } from '@/lib/programs/rehearsalReport';

export function useRehearsalReport(program: Program, video: Media, mapping: MusicMapping): ReportRow[] {
  const items = useLog((log) => selectItemsOfProgram(log, program.id));
  const segments = useLog((log) => selectSegmentsOfMedia(log, video.id));
  const reference = useLog((log) => log.media.get(program.referenceMediaId));
  const resolveElement = useElementResolver();

  function isDetectable({ elementId }: ProgramItem): boolean {
    const category = resolveElement(elementId)?.category;
    return category === 'jump' || category === 'spin';
  }

  return createRehearsalReport({
    items,
    segments,
    mapping,
    rehearsalDurationMs: video.durationMs ?? 0,
    referenceDurationMs: reference?.durationMs ?? Math.max(0, ...items.map((item) => item.musicEndMs)),
    isDetectable,
  });
}
