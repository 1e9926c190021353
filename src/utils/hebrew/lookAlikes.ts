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

/** The same in handwriting. These name their letters, since Hebrew in a sentence is set in print. */
const DIFFERENCES_BY_HAND: Record<string, string> = {
  גז: 'They are mirror images. Gimel opens to the right, and zayin to the left.',
  וי: 'Yod floats at the top. Vav reaches down to the line.',
  ון: 'Final nun hangs below the line. Vav stops on it.',
  ין: 'Yod floats at the top. Final nun hangs below the line.',
  ונ: 'Nun has a foot. Vav is straight.',
  דצ: 'Tsadi is a whole 3. Dalet ends in a short leg.',
  הח: 'The left leg of he stands free. That of khet touches the roof.',
  הק: 'The left leg of kuf hangs below the line. That of he stops on it.',
  חת: 'Tav has a toe on its left leg. Khet has none.',
  כר: 'Kaf curls back along the line. Resh goes straight down.',
  כפ: 'Pe winds inward, like a snail. Kaf is empty.',
  בכ: 'Bet has a peak at the bottom. Kaf is one smooth curve.',
  סם: 'Final mem has a leg on its left. Samekh is a plain ring.',
  לף: 'Final pe has a loop at the top too. Lamed has only a hook.',
  לץ: 'Final tsadi has a loop at the top too. Lamed has only a hook.',
  ףץ: 'At the top, the stroke of final tsadi turns up, and that of final pe turns down.',
};

/** Goes by the first letter of each, whatever its marks. */
export function lookAlikeDifference(first: string, second: string, isHandwritten = false): string | undefined {
  const [a, b] = [first.charAt(0), second.charAt(0)];
  const differences = isHandwritten ? DIFFERENCES_BY_HAND : DIFFERENCES;
  return differences[a + b] ?? differences[b + a];
}

export function looksAlike(first: string, second: string): boolean {
  return lookAlikeDifference(first, second) !== undefined;
}

/** The letters that look like the first of `hebrew`, the closest first. */
export function lookAlikesOf(hebrew: string): string[] {
  const letter = hebrew.charAt(0);
  return Object.keys(DIFFERENCES).flatMap((pair) => (pair.includes(letter) ? pair.replace(letter, '') : []));
}
