import { render } from '@testing-library/react-native';
import { ConfirmationHost } from '../../../src/components/ui/ConfirmationHost';
import { ThemeProvider } from '../../../src/components/ui/ThemeProvider';

export function renderWithTheme(element = null) {
  return render(
    <ThemeProvider colorScheme="light">
      {element}
      <ConfirmationHost />
    </ThemeProvider>,
  );
}
