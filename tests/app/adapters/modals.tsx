import { confirm, showToast } from '@porchlight/frontend/src/components/feedback';
import { FeedbackHost } from '@porchlight/frontend/src/components/FeedbackHost';
import { Sheet } from '@porchlight/frontend/src/components/Sheet';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Providers } from '../support/Providers';

// support/native/modal.ts fails a test that breaks one of an iPhone's rules.
const gone = jest.fn();
const sheets = (...open: string[]) => (
  <>
    {['Menu', 'Invite'].map((title) => (
      <Sheet
        key={title}
        title={title}
        open={open.includes(title)}
        onClose={() => {}}
        onGone={() => gone(title)}
      >
        {null}
      </Sheet>
    ))}
    <FeedbackHost />
  </>
);

async function agreeToQuestion() {
  act(() => void confirm({ title: 'Sure?', action: 'Yes' }));
  fireEvent.press(await screen.findByText('Yes'));
}

test('a sheet that opens beside another still shows', async () => {
  render(sheets('Menu'), { wrapper: Providers });
  await screen.findByText('Menu');
  screen.rerender(sheets('Menu', 'Invite'));
  screen.rerender(sheets('Menu'));
  await waitFor(() => expect(gone.mock.calls).toEqual([['Invite']]));

  screen.rerender(sheets('Invite'));
  await waitFor(() => expect(gone).toHaveBeenLastCalledWith('Menu'));
  expect(await screen.findByText('Invite')).toBeOnTheScreen();
});

test("a dialog's answer can open a sheet, or take away the one beneath", async () => {
  render(sheets(), { wrapper: Providers });
  await agreeToQuestion();
  screen.rerender(sheets('Menu'));
  await screen.findByText('Menu');

  await agreeToQuestion();
  screen.rerender(<FeedbackHost />);
  await waitFor(() => expect(screen.toJSON()).toBeNull());
});

test('a toast that moves to another layer still goes after four seconds', () => {
  jest.useFakeTimers();
  try {
    render(<FeedbackHost key="app" />, { wrapper: Providers });
    act(() => showToast('Saved'));
    act(() => jest.advanceTimersByTime(3000));
    screen.rerender(<FeedbackHost key="sheet" />);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.queryByText('Saved')).toBeNull();
  } finally {
    jest.useRealTimers();
  }
});
