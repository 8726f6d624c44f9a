import { act, renderHook } from '@testing-library/react-native';

import { NetworkError } from '@/http/errors';
import { createHouseBody } from '@/http/generated/validation';

import { useApiForm } from './useApiForm';

const HOUSE = { number: '12', accountNumber: '100012', alarmHubId: '' };

function renderHouseForm() {
  const submit = jest.fn().mockResolvedValue({});
  const { result, rerender } = renderHook(
    (defaultValues: typeof HOUSE) => useApiForm({ schema: createHouseBody, defaultValues, submit }),
    { initialProps: HOUSE },
  );
  /** Types `values`, submits, and returns the `changes` that `submit` received. */
  async function saveValues(values: Partial<typeof HOUSE>) {
    await act(async () => {
      for (const [name, value] of Object.entries(values)) {
        result.current.setValue(name as keyof typeof HOUSE, value);
      }
      result.current.submitForm();
    });
    return submit.mock.lastCall[1];
  }
  return { submit, rerender, saveValues };
}

test('the changes hold only the edited fields', async () => {
  const { saveValues } = renderHouseForm();

  expect(await saveValues({ number: '12a' })).toEqual({ number: '12a' });
});

test('a cleared field is a change to null', async () => {
  const { saveValues } = renderHouseForm();

  expect(await saveValues({ accountNumber: '' })).toEqual({ accountNumber: null });
});

test('a field that someone else saved while the form was open is not a change', async () => {
  const { rerender, saveValues } = renderHouseForm();
  rerender({ ...HOUSE, alarmHubId: 'hub-12' });

  expect(await saveValues({ number: '12a' })).toEqual({ number: '12a' });
});

test('a field restored after a lost response is sent again', async () => {
  const { submit, saveValues } = renderHouseForm();
  submit.mockRejectedValueOnce(new NetworkError('timeout'));
  await saveValues({ number: '12a' });

  expect(await saveValues({ number: '12' })).toEqual({ number: '12' });
});
