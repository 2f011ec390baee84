import { assertEqual } from '../assertions';
import type { CheckContext, Contract } from '../check';
import { createUniqueName } from '../fixtures';

/** Returns the new secret's key. */
async function createSecret(context: CheckContext, value: string): Promise<string> {
  const { secrets } = context.services;
  const key = createUniqueName();
  context.addCleanup(() => secrets.deleteSecret(key));
  await secrets.setSecret(key, value);
  return key;
}

export const secretContract: Contract = {
  title: 'Secrets',
  checks: [
    {
      title: 'Returns a long value with Turkish letters unchanged',
      async run(context: CheckContext): Promise<void> {
        const value = 'Şifre ığ&"'.repeat(300);

        const key = await createSecret(context, value);

        assertEqual('isUnchanged', (await context.services.secrets.getSecret(key)) === value, true);
      },
    },
    {
      title: 'Replaces a value',
      async run(context: CheckContext): Promise<void> {
        const { secrets } = context.services;
        const key = await createSecret(context, 'old');

        await secrets.setSecret(key, 'new');

        assertEqual('value', await secrets.getSecret(key), 'new');
      },
    },
    {
      title: 'Returns null for a deleted key',
      async run(context: CheckContext): Promise<void> {
        const { secrets } = context.services;
        const key = await createSecret(context, 'old');

        await secrets.deleteSecret(key);

        assertEqual('value', await secrets.getSecret(key), null);
      },
    },
    {
      title: 'Hashes text with SHA-256',
      async run({ services }: CheckContext): Promise<void> {
        assertEqual(
          'digest',
          await services.crypto.hashText('abc'),
          'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'
        );
      },
    },
    {
      title: 'Creates a different salt each time',
      async run({ services: { crypto } }: CheckContext): Promise<void> {
        assertEqual('isRepeated', crypto.createSalt() === crypto.createSalt(), false);
      },
    },
  ],
};
