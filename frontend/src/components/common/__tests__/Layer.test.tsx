import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { meAs } from '../../../../../test/support/records';
import { openApp } from '../../../../jest/openApp';

test('a question is drawn inside the open sheet, where iOS can show it', async () => {
  const me = meAs('editor');
  openApp('/settings', { getMe: () => me });
  fireEvent.press(await screen.findByText(me.member.name));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Someone Else');
  fireEvent.press(screen.getByLabelText('Close'));

  await screen.findByText('Discard your changes?');
  const [form] = screen.UNSAFE_getAllByType(Modal);
  fireEvent.press(within(form).getByText('Keep editing'));
  expect(await screen.findByDisplayValue('Someone Else')).toBeOnTheScreen();
});
