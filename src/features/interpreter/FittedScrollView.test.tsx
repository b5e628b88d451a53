import { fireEvent, render, screen } from '@testing-library/react-native';

import { Text } from '../../ui';
import { FittedScrollView } from './FittedScrollView';

test.each([
  { viewportHeight: 200, contentHeights: [200], expected: 'largeTitle' },
  { viewportHeight: 200, contentHeights: [300, 180], expected: 'title' },
  { viewportHeight: 200, contentHeights: [900, 600, 400], expected: 'headline' },
  { viewportHeight: 0, contentHeights: [300], expected: 'largeTitle' },
])(
  'selects $expected for content heights $contentHeights in a viewport of $viewportHeight',
  ({ viewportHeight, contentHeights, expected }) => {
    render(
      <FittedScrollView
        dividerColor="border"
        renderContent={({ primary }) => <Text role="heading">{primary}</Text>}
      />,
    );
    const text = screen.getByRole('heading');

    fireEvent(text, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
    for (const height of contentHeights) fireEvent(text, 'contentSizeChange', 320, height);

    expect(text).toHaveTextContent(expected);
  },
);
