import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { AppRoot } from '@/components/app/AppRoot';
import type { Services } from '@/services/context';

/** Renders the whole app with its real routes, and waits for the tabs. */
export async function renderApp(services: Services): Promise<void> {
  render(<AppRoot services={services} routes={getMockContext('./app')} />);
  // A resumed review can have covered them already, and a hidden tab cannot be found by name.
  await screen.findAllByRole('tab', { includeHiddenElements: true });
}
