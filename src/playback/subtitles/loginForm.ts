import { z } from 'zod';

/** Each code selects a translated message. */
export type LoginFormErrorCode = 'usernameRequired' | 'usernameIsEmail' | 'passwordRequired';

function createCheck(isValid: (value: string) => boolean, code: LoginFormErrorCode) {
  return z.refine<string>(isValid, { error: code });
}

export const subtitleLoginSchema = z.object({
  username: z.string().check(
    z.trim(),
    createCheck((username) => username !== '', 'usernameRequired'),
    createCheck((username) => !z.regexes.email.test(username), 'usernameIsEmail')
  ),
  password: z.string().check(createCheck((password) => password !== '', 'passwordRequired')),
});
