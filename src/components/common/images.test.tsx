import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import icons from '../../../assets/fonts/icons.json';
import { picturesFiles } from '../../../assets/picturesFiles';
import { course } from '../../services/catalogue/course';
import { FONT } from '../../services/platform/fonts';
import { Handwriting } from './Handwriting';
import { Picture } from './Picture';

const fail = () => fireEvent(screen.UNSAFE_getByType(Image), 'error');

test('a letter whose image fails is set in the cursive font, and the next letter has its image', () => {
  render(<Handwriting hebrew="ל" size={100} />);
  fail();
  expect(screen.getByText('ל')).toHaveStyle({ fontFamily: FONT.cursive });
  screen.rerender(<Handwriting hebrew="ף" size={100} />);
  expect(screen.getByLabelText('A handwritten letter').props.source.uri).toContain('f_pe');
});

test('a picture that fails leaves an icon in its place', () => {
  render(<Picture name={course.words.find(({ picture }) => picture).picture} size={96} />);
  fail();
  expect(screen.getByText(String.fromCodePoint(icons['image-off-outline']), { hidden: true })).toBeTruthy();
});

test('the pictures are just those that the words name', () => {
  const named = course.words.flatMap(({ picture }) => (picture ? [`${picture}.png`] : []));
  expect(new Set(Object.keys(picturesFiles))).toEqual(new Set(named));
});
