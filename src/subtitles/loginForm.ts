import { z } from 'zod';

/** Each code selects a translated message. */
export type LoginFormErrorCode = 'usernameRequired' | 'usernameIsEmail' | 'passwordRequired';

export const subtitleLoginSchema = z.object({
  username: z
    .string()
    .trim()
    .min(1, 'usernameRequired' satisfies LoginFormErrorCode)
    .refine((name) => !z.regexes.email.test(name), 'usernameIsEmail' satisfies LoginFormErrorCode),
  password: z.string().min(1, 'passwordRequired' satisfies LoginFormErrorCode),
});
