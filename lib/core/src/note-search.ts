import type { CheckIn } from './entities/check-in';
import { remembered } from './remembered';

type Noted = Pick<CheckIn, 'wins' | 'mistakes'>;

/** Case, accents and the kind of apostrophe make no difference. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

const notesOf = ({ wins, mistakes }: Noted): string[] => [...wins, ...mistakes];

// Check-ins never change in place, so ten years are folded once and not at each keystroke.
const foldedNotesOf = remembered((checkIn: Noted) => notesOf(checkIn).map(fold));

export interface Found<Day> {
  checkIn: Day;
  /** The win or mistake to show for it: the first that has the first word. */
  note: string | undefined;
}

/** The check-ins whose wins and mistakes have every word of the query. No words match all. */
export function searchNotes<Day extends Noted>(
  checkIns: readonly Day[],
  query: string,
): Found<Day>[] {
  const words = fold(query)
    .split(/\s+/)
    .filter((word) => word !== '');
  const [first] = words;
  if (first === undefined)
    return checkIns.map((checkIn) => ({ checkIn, note: checkIn.wins[0] ?? checkIn.mistakes[0] }));
  return checkIns.flatMap((checkIn) => {
    const folded = foldedNotesOf(checkIn);
    if (!words.every((word) => folded.some((line) => line.includes(word)))) return [];
    return { checkIn, note: notesOf(checkIn)[folded.findIndex((line) => line.includes(first))] };
  });
}
