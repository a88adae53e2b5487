import { freshEmail } from '../../../../test/support/studio';
import { startSession } from '../../services/session.service';
import { none, type Samples } from './samples';

export const authSamples: Samples = {
  signUp: () => ({ email: freshEmail('Sam'), name: 'Sam' }),
  signIn: () => ({ email: freshEmail('Sam') }),
  renewSession: ({ owner }, { ctx }) => startSession(ctx, 'team', owner.account.id),
  signOut: none,
  getMe: none,
  deleteAccount: none,

  getStorefront: none,
  signInClient: () => ({ email: freshEmail('Sam') }),
  renewClientSession: none,
  signOutClient: none,
  getOwnClient: none,
};
