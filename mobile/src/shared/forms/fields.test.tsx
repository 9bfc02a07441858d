import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { ActionButton, ChoiceField, DateTimeField, orgTime, OrgTimeContext, useZodForm } from '..';

const schema = z.object({
  at: z.iso.datetime('Choose a time'),
  street: z.string().min(1, 'Choose a street'),
});
const streets = Array.from({ length: 30 }, (_, index) => ({
  value: `s${index}`,
  label: `Road ${index}`,
}));

function Form({ at, onSave }: { at: string; onSave: (values: unknown) => void }): ReactElement {
  const { control, handleSubmit } = useZodForm(schema, { at, street: '' });
  return (
    <OrgTimeContext value={orgTime('Asia/Kathmandu')}>
      <DateTimeField control={control} name="at" label="Start" />
      <ChoiceField control={control} name="street" label="Street" options={streets} />
      <ActionButton label="Save" onPress={handleSubmit(values => onSave(values))} />
    </OrgTimeContext>
  );
}

const tap = (name: string | RegExp) =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });

async function spinTo(field: RegExp, onThePhonesClock: Date) {
  await tap(field);
  await act(async () =>
    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, onThePhonesClock),
  );
  await tap('Done');
}

test("a time is entered on the organisation's clock, and a long list is searched", async () => {
  const onSave = jest.fn();
  render(<Form at="2027-03-01T20:00:00.000Z" onSave={onSave} />);
  expect(screen.getByText('2 Mar 2027')).toBeOnTheScreen();

  await spinTo(/^Start time: 1:45 AM/, new Date(2000, 0, 1, 9, 0));
  await tap('Street: Choose');
  fireEvent.changeText(screen.getByLabelText('Search'), 'road 27');
  await tap('Road 27');
  await tap('Save');

  expect(onSave).toHaveBeenCalledWith({ at: '2027-03-02T03:15:00.000Z', street: 's27' });
});

test('a date with no time is kept on screen but does not pass', async () => {
  const onSave = jest.fn();
  render(<Form at="" onSave={onSave} />);

  await spinTo(/^Start date/, new Date(2027, 4, 9));
  await tap('Save');

  expect(screen.getByText('9 May 2027')).toBeOnTheScreen();
  expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
    'Choose a time',
    'Choose a street',
  ]);
  expect(onSave).not.toHaveBeenCalled();
});
