import { Refusal } from '@dormer/domain';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { meAs } from '../../../../../test/support/records';
import { openApp } from '../../../../jest/openApp';

async function renameMyself(answers = {}) {
  const me = meAs('editor');
  openApp('/settings', { getMe: () => me, ...answers });
  fireEvent.press(await screen.findByText(me.member.name));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Someone Else');
}

test('a save that fails after its sheet was closed still says why', async () => {
  let refuse;
  await renameMyself({ updateMember: () => new Promise((_, reject) => (refuse = reject)) });
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(refuse).toBeDefined());
  fireEvent.press(screen.getByLabelText('Close'));
  fireEvent.press(await screen.findByText('Discard'));
  await waitFor(() => expect(screen.queryAllByLabelText('Name').length).toBe(0));

  refuse(new Refusal('NOT_ALLOWED', 'You have left this team'));
  expect(await screen.findByText('You have left this team')).toBeOnTheScreen();
});

test('a question is drawn inside the open sheet, where iOS can show it', async () => {
  await renameMyself();
  fireEvent.press(screen.getByLabelText('Close'));

  await screen.findByText('Discard your changes?');
  const [form] = screen.UNSAFE_getAllByType(Modal);
  fireEvent.press(within(form).getByText('Keep editing'));
  expect(await screen.findByDisplayValue('Someone Else')).toBeOnTheScreen();
});
