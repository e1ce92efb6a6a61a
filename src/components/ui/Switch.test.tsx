import { render, screen } from '@testing-library/react-native';

import { Switch } from './Switch';

test('the native switch receives its accessibility label', () => {
  render(<Switch label="Open" value onValueChange={() => {}} />);

  expect(screen.getByRole('switch').props.accessibilityLabel).toBe('Open');
});
