import { findText } from '../../src/services/catalogue/catalogue';
import { TIME } from '../support/records';
import { ownText, placeIn } from '../support/texts';
import { shown, tap } from './fixtures';

export const ODD_TEXT = [
  '1. וּבְמִשְׁפְּחוֹתֵיהֶם אֶת־כָּל־הַסְּפָרִים־הַגְּדוֹלִים <b>שָׁמְרָ֖ה</b> then a long run of English words 😀',
  'We say שַׁבָּת שָׁלוֹם on Fridays, and on Saturdays too.',
  'בָּ'.repeat(60),
].join('\n');
const OWN = { ownTexts: [ownText('odd', ODD_TEXT, 'Odds and ends')] };

const click = (target) => target.dispatchEvent('click');
const helpWith = (index) => (page) => click(shown(page, 'text-word').nth(index));

async function finishStory(page) {
  await helpWith(1)(page);
  await click(shown(page, 'text-end'));
  for (const { options, answerId } of findText('t_drink').questions) {
    await click(shown(page, 'story-option').nth(options.findIndex(({ id }) => id === answerId)));
    await click(shown(page, 'story-next'));
  }
}

/** As in screens.ts. */
export const READER_SCREENS = {
  shelf: ['/read', undefined, OWN],
  story: ['/read/t_drink', (page) => helpWith(1)(page).then(() => click(page.getByRole('switch')))],
  storyQuestion: [
    '/read/t_drink',
    (page) => click(shown(page, 'text-end')).then(() => click(shown(page, 'story-option').first())),
  ],
  storyEnd: ['/read/t_drink', finishStory],
  signs: ['/read/t_signs'],
  ownText: ['/read/odd', helpWith(0), OWN],
  suppliedHolam: ['/read/a', helpWith(2), { ownTexts: [ownText('a', 'נֵר שֶׁל יום טוב')] }],
  hebrewName: [
    '/',
    undefined,
    {
      ownTexts: [ownText('a', 'נֵר שֶׁל יוֹם טוֹב', 'נֵרוֹת')],
      readings: placeIn('a', 4),
      continue: { screen: 'text', section: 'texts', itemId: 'a', updatedAt: TIME },
    },
  ],
  refusedText: ['/read/new', (page) => tap(page.getByTestId('text-save'))],
};
