/** Letters that beginners take for each other in print, and how to tell them apart. A letter's closest pair is first. */
const DIFFERENCES: Record<string, string> = {
  דר: 'ד has a sharp corner that sticks out. ר is round.',
  דך: 'ך hangs below the line. ד stops on it.',
  רך: 'ך hangs below the line. ר stops on it.',
  הח: 'ה has a gap under its roof. ח has none.',
  חת: 'ת has a toe on its left leg. ח has none.',
  הת: 'ה has a gap under its roof. ת has a toe.',
  בכ: 'ב has a heel at the bottom right. כ is round.',
  כפ: 'פ has a curl tucked in. כ is empty.',
  וז: 'The top of ז sticks out on both sides. The top of ו points only left.',
  ון: 'ן hangs below the line. ו stops on it.',
  זן: 'ן hangs below the line. ז stops on it.',
  וי: 'י floats at the top. ו reaches down to the line.',
  סם: 'ס is round at the bottom. ם is square.',
  גנ: 'ג stands on two legs. נ has one flat foot.',
  טמ: 'ט is open at the top. מ is open at the bottom.',
  סט: 'ס is closed all the way around. ט is open at the top.',
  עצ: 'צ kneels on a flat base. ע has a slanting tail.',
  ךן: 'ך has a wide roof. ן is narrow.',
  ךף: 'ף has a curl. ך has none.',
  ףץ: 'ץ has two arms that reach up. ף has a curl.',
};

/** Goes by the first letter of each, whatever its marks. */
export function lookAlikeDifference(first: string, second: string): string | undefined {
  const [a, b] = [first.charAt(0), second.charAt(0)];
  return DIFFERENCES[a + b] ?? DIFFERENCES[b + a];
}

export function looksAlike(first: string, second: string): boolean {
  return lookAlikeDifference(first, second) !== undefined;
}

/** The letters that look like the first of `hebrew`, the closest first. */
export function lookAlikesOf(hebrew: string): string[] {
  const letter = hebrew.charAt(0);
  return Object.keys(DIFFERENCES).flatMap((pair) => (pair.includes(letter) ? pair.replace(letter, '') : []));
}
