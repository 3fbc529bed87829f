import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import '@/i18n';

import { PillTabs, Row } from '.';

function setWindow(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
}

describe('Row', () => {
  it('limits its title to three lines at the regular text size', () => {
    setWindow(390, 1);

    render(<Row title="Title" />);

    expect(screen.getByText('Title')).toHaveProp('numberOfLines', 3);
  });

  it('shows its whole title with large text', () => {
    setWindow(390, 2);

    render(<Row title="Title" />);

    expect(screen.getByText('Title')).not.toHaveProp('numberOfLines');
  });
});

describe('PillTabs', () => {
  it.each([
    { width: 320, expectedLimit: 1 },
    { width: 680, expectedLimit: 2 },
  ])('limits the font scale to $expectedLimit at width $width', ({ width, expectedLimit }) => {
    setWindow(width, 2);

    render(
      <PillTabs options={[{ value: 'feed', label: 'Feed' }]} value="feed" onChange={jest.fn()} />,
    );

    expect(screen.getByText('Feed')).toHaveProp('maxFontSizeMultiplier', expectedLimit);
  });
});
