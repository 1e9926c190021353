import { render, screen } from '@testing-library/react-native';
import { useFontScale } from '../../providers/ThemeProvider';
import { AppText } from './AppText';
import { MaxScaleContext } from './maxScale';

jest.mock('../../providers/ThemeProvider', () => ({
  ...jest.requireActual('../../providers/ThemeProvider'),
  useFontScale: jest.fn(),
}));

function draw(fontScale: number, props: object, sharedMaxScale?: number) {
  jest.mocked(useFontScale).mockReturnValue(fontScale);
  render(
    <MaxScaleContext value={sharedMaxScale}>
      <AppText {...props}>Next</AppText>
    </MaxScaleContext>,
  );
  return screen.getByText('Next');
}

test('text under its limit is left to the system to scale', () => {
  const text = draw(1.3, { maxScale: 1.5 });
  expect(text.props.allowFontScaling).not.toBe(false);
  expect(text).toHaveStyle({ fontSize: 16, lineHeight: 24 });
});

test.each([
  ['its own limit', { maxScale: 1.5 }, undefined, { fontSize: 24, lineHeight: 36 }],
  ['the limit of the part that it is in', { maxScale: 2 }, 1.25, { fontSize: 20, lineHeight: 30 }],
  ['the limit on a size of its own', { maxScale: 1.5, style: { fontSize: 12 } }, undefined, { fontSize: 18 }],
])('text and its line height both stop at %s', (_, props, sharedMaxScale, expected) => {
  const text = draw(3.571, props, sharedMaxScale);
  expect(text.props.allowFontScaling).toBe(false);
  expect(text).toHaveStyle(expected);
});
