import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/render-app';
import { openTestWorkspace } from '@/dev/testing/test-workspace';
import { services } from '@/lib/db/schema/services';

test('a double tap on Save stores one row', async () => {
  const workspace = await openTestWorkspace();
  renderApp(workspace);
  fireEvent.press(await screen.findByRole('tab', { name: 'Catalog' }));
  fireEvent.press(await screen.findByLabelText('Add service'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Haircut');
  fireEvent.changeText(screen.getByLabelText('Price'), '25');

  const saveButton = screen.getByLabelText('Save');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByRole('tab', { name: 'Catalog' });
  expect(await workspace.store.db.$count(services)).toBe(1);
}, 180_000);
