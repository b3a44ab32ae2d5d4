import { showSnackbar, useSnackbarStore } from './snackbar-store';

jest.useFakeTimers();

test('a message is dismissed after 6 seconds, whichever screen shows it', () => {
  showSnackbar({ text: 'Saved' });

  jest.advanceTimersByTime(6_000);

  expect(useSnackbarStore.getState().message).toBeNull();
});

test('a message that replaces another gets its full duration', () => {
  showSnackbar({ text: 'Saved' });
  jest.advanceTimersByTime(5_000);

  showSnackbar({ text: 'Deleted' });
  jest.advanceTimersByTime(5_000);

  expect(useSnackbarStore.getState().message).toEqual({ text: 'Deleted' });
});
