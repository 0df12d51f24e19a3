import { render, screen } from '@testing-library/react-native';
import { Decoration, ThemedText } from '../../../src/components/ui';
import { setUpWindow } from '../../support/window';

describe.each([
  { fontScale: 1, expectedCount: 1 },
  { fontScale: 2, expectedCount: 0 },
])('at width 320 and font scale $fontScale', ({ fontScale, expectedCount }) => {
  setUpWindow({ width: 320, fontScale });

  it(`renders ${expectedCount} of 1 children`, async () => {
    await render(
      <Decoration>
        <ThemedText>AQ</ThemedText>
      </Decoration>,
    );

    expect(screen.queryAllByText('AQ')).toHaveLength(expectedCount);
  });
});
