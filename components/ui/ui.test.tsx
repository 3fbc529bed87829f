import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import '@/i18n';
import { ApiError } from '@/lib/api-error';

import { Button, QueryContent, Text, TextField, UiProvider, useToast, type QueryState } from '.';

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
  function ToastButton() {
    const showToast = useToast();
    return <Button label="Save" onPress={() => showToast({ message: 'Card saved' })} />;
  }

  it.each([
    [3_999, 1],
    [4_000, 0],
  ])('after %i ms shows %i toast', (milliseconds, expectedCount) => {
    renderUi(<ToastButton />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    act(() => jest.advanceTimersByTime(milliseconds));

    expect(screen.queryAllByText('Card saved')).toHaveLength(expectedCount);
  });
});
