import { type Account, accountSchema } from '@workforce/domain';
import { z } from 'zod';
import { tokenVault } from '../device/tokenVault';
import { accountKey, accountStorage, bestEffort, parseStored } from '../storage';

const VERSION = 1;
const PROFILE = 'profile';

// The token and whose it is are one value: no crash can pair one person's token with another's work.
const vaultSchema = z.object({ v: z.literal(VERSION), owner: z.string(), token: z.string() });
const profileSchema = z.object({ v: z.literal(VERSION), account: accountSchema });

export interface SavedSignIn {
  account: Account;
  token: string;
}

export async function readVault(): Promise<z.infer<typeof vaultSchema> | null> {
  return parseStored(await tokenVault.read().catch(() => null), vaultSchema);
}

export async function readSignIn(): Promise<SavedSignIn | null> {
  const vault = await readVault();
  const profile = vault && (await accountStorage(vault.owner, 'cache').get(PROFILE, profileSchema));
  return profile && { account: profile.account, token: vault.token };
}

export function saveProfile(account: Account): Promise<void> {
  return bestEffort(accountStorage(account, 'cache').set(PROFILE, { v: VERSION, account }));
}

export async function saveSignIn({ account, token }: SavedSignIn): Promise<void> {
  await saveProfile(account);
  await bestEffort(
    tokenVault.save(JSON.stringify({ v: VERSION, owner: accountKey(account), token })),
  );
}

/** Clears the token and the cached screens, never the outbox. */
export async function forgetSignIn(owner: string, token: string): Promise<void> {
  const vault = await readVault();
  // Another tab of the browser may have signed in since.
  const replaced = vault !== null && vault.token !== token;
  if (!replaced) {
    await bestEffort(tokenVault.clear());
  }
  if (!replaced || vault.owner !== owner) {
    await bestEffort(accountStorage(owner, 'cache').clear());
  }
}
