import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import '@/i18n';
import { ApiError } from '@/lib/api-error';
import type { QueryState } from '@/lib/combine-queries';

import { Button, QueryContent, Text, TextField, UiProvider, useToast } from '.';
import type { ToastContent } from './Toast';

function renderUi(element: ReactElement) {
  jest.useFakeTimers();
  return render(element, { wrapper: UiProvider });
}

function renderQuery(state: Partial<QueryState<string>>) {
  const query = { data: undefined, error: null, isFetching: false, refetch: jest.fn(), ...state };
  renderUi(
    <QueryContent query={query} skeleton={null}>
      {(data) => <Text>{data}</Text>}
    </QueryContent>,
  );
  return query;
}

describe('QueryContent', () => {
  it('announces loading until there is data', () => {
    renderQuery({});

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('refetches on Retry', () => {
    const query = renderQuery({ error: new ApiError('server', 'GET /groups failed') });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(query.refetch).toHaveBeenCalledTimes(1);
  });

  it('keeps cached data beside the offline notice', () => {
    renderQuery({ data: 'Cached', error: new ApiError('offline', 'GET /groups failed') });

    expect(screen.getByText('Cached')).toBeOnTheScreen();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('hides cached data once the server refuses it', () => {
    renderQuery({ data: 'Cached', error: new ApiError('forbidden', 'GET /groups failed') });

    expect(screen.queryByText('Cached')).toBeNull();
  });
});

describe('Button', () => {
  it('ignores presses while busy', () => {
    const onPress = jest.fn();
    renderUi(<Button label="Save" isBusy onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  it('takes its direction from its value', () => {
    renderUi(<TextField label="Question" value="מהו DNA?" />);

    expect(screen.getByLabelText('Question')).toHaveStyle({ writingDirection: 'rtl' });
  });

  it('reveals a password on request', () => {
    renderUi(<TextField label="Password" secureTextEntry />);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('useToast', () => {
  function ToastForm({ action, error }: Pick<ToastContent, 'action'> & { error?: string }) {
    const showToast = useToast();
    return (
      <>
        <TextField label="Question" error={error} />
        <Button label="Save" onPress={() => showToast({ message: 'Card saved', action })} />
      </>
    );
  }

  it.each([
    [3_999, 1],
    [4_000, 0],
  ])('after %i ms shows %i toast', (milliseconds, expectedCount) => {
    renderUi(<ToastForm />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    act(() => jest.advanceTimersByTime(milliseconds));

    expect(screen.queryAllByText('Card saved')).toHaveLength(expectedCount);
  });

  it('dismisses a toast when a field error appears', () => {
    renderUi(<ToastForm />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    screen.rerender(<ToastForm error="Enter a question." />);

    expect(screen.queryByText('Card saved')).not.toBeOnTheScreen();
  });

  it('keeps a toast with an action when a field error appears', () => {
    const action = { label: 'Open', onPress: jest.fn() };
    renderUi(<ToastForm action={action} />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    screen.rerender(<ToastForm action={action} error="Enter a question." />);

    expect(screen.getByText('Card saved')).toBeOnTheScreen();
  });
});
