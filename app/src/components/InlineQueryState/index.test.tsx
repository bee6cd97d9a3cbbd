import { render, screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../services/api/apiError';
import { InlineQueryState } from '.';

function renderFailedField() {
  const query = { data: undefined, error: new ApiError('offline'), refetch: jest.fn() };
  render(
    <InlineQueryState label="Batches" query={query}>
      {() => null}
    </InlineQueryState>,
  );
  return query;
}

test('a failed field keeps its label above the reason', () => {
  renderFailedField();

  expect(screen.root).toHaveTextContent(/^Batches.*No connection/);
});

test('Retry fetches the field again', async () => {
  const query = renderFailedField();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});
