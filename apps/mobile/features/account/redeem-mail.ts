import { confirmAddress, redeemMagicLink } from '@habit/contract/client';
import { currentUserId, updateUser } from '@/data/session';
import { ANONYMOUS } from '@/data/anonymous';
import { signInBy } from '@/data/sign-in';
import { forgetMailToken } from '@/device/mail-link';
import { tokenStorage } from '@/device/tokens';

export type Redemption = Parameters<typeof redeemMagicLink>[0];

/** Signs in by a mailed link or code or, for whoever is signed in, applies it to their account. */
export async function redeemMail(redemption: Redemption): Promise<void> {
  const userId = currentUserId();
  if (userId) {
    const { refreshToken } = await tokenStorage.read();
    return updateUser(await confirmAddress({ ...redemption, refreshToken }, { userId }));
  }
  await signInBy(async () => {
    const answer = await redeemMagicLink(redemption, ANONYMOUS);
    forgetMailToken();
    return answer;
  });
}
