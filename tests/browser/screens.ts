import { attempts, favorites, learned } from '../support/records';
import { finishQuiz, startQuiz } from './fixtures';

export const SOME_PROGRESS = {
  progress: learned('l_aleph', 'l_bet', 'l_gimel', 'v_kamatz', 'w_toda'),
  favorites: favorites('l_bet', 'v_hataf_kamatz', 'f_pe', 'w_lehitraot'),
  quizAttempts: attempts(9),
};

/** Every screen and dialog: its address, and what to do there to reach it. */
export const SCREENS = {
  home: ['/'],
  learn: ['/learn'],
  alphabet: ['/section/alphabet'],
  vowels: ['/section/vowels'],
  syllables: ['/section/syllables'],
  categories: ['/section/vocabulary'],
  words: ['/category/religion'],
  letter: ['/item/letter/l_kaf'],
  final: ['/item/finalForm/f_kaf'],
  vowel: ['/item/vowel/v_hataf_patach'],
  syllable: ['/item/syllable/s_kuf_kubutz'],
  word: ['/item/word/w_lehitraot'],
  index: ['/item/letter/l_bet', (page) => page.getByTestId('item-index').tap()],
  practice: ['/practice?itemId=s_lamed_holam'],
  setup: ['/', (page) => page.getByRole('tab', { name: 'Quiz' }).tap()],
  question: ['/quiz', (page) => startQuiz(page, 'vocabulary')],
  listening: ['/quiz', (page) => startQuiz(page, 'sounds')],
  leaving: ['/quiz', (page) => startQuiz(page, 'letters').then(() => page.getByTestId('quiz-exit').tap())],
  result: ['/quiz', (page) => startQuiz(page, 'finals').then(() => finishQuiz(page, 5))],
  favorites: ['/favorites'],
  noFavorites: ['/favorites', (page) => page.getByTestId('favorites-filter-syllables').tap()],
  statistics: ['/statistics'],
  settings: ['/settings'],
  reset: ['/settings', (page) => page.getByRole('button', { name: 'Reset progress' }).tap()],
  notFoundWithNotice: [
    '/nowhere',
    (page) => page.evaluate(() => localStorage.setItem('continue', '{')).then(() => page.reload()),
  ],
};

export async function openScreen(page, name) {
  const [url, reach] = SCREENS[name];
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();
  await reach?.(page);
  await page.getByRole('heading').first().waitFor();
  // Lets lists fill and transitions end.
  await page.waitForTimeout(500);
}
