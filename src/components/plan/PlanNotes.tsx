import { Notice, Txt } from '@/components/ui';

/** What the block could not do. Nothing when it could do everything. */
export function PlanNotes({ notes }: { notes: readonly string[] }) {
  if (notes.length === 0) return null;
  return (
    <Notice tint="caution" title="Good to know">
      {notes.map((note) => (
        <Txt key={note} variant="small">
          {note}
        </Txt>
      ))}
    </Notice>
  );
}
